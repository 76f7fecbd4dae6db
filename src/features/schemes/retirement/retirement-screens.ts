import { createSchemeScreens } from "../create-scheme-screens";
import { apyDefinition } from "./apy";
import { epfDefinition } from "./epf";
import { gratuityDefinition } from "./gratuity";
import { npsDefinition } from "./nps";
import { pmjjbDefinition } from "./pmjjb";
import { pmsbDefinition } from "./pmsb";

export const RETIREMENT_SCREENS = {
  NPS: createSchemeScreens(npsDefinition),
  EPF: createSchemeScreens(epfDefinition),
  APY: createSchemeScreens(apyDefinition),
  GRATUITY: createSchemeScreens(gratuityDefinition),
  PMJJB: createSchemeScreens(pmjjbDefinition),
  PMSB: createSchemeScreens(pmsbDefinition),
};
