import { calculateGst } from "@/domain/gst/calculate-gst";
import { gstInputSchema } from "@/domain/gst/gst-input";

import { defineCaseMapping } from "./case-mapping";

const { shape } = gstInputSchema;

export const GST_MAPPINGS = {
  GST: defineCaseMapping({ ...shape, supply: shape.supply.default("INTRA_STATE") }, (input) => ({
    ...calculateGst(input),
  })),
};
