import type { ReactElement } from "react";

import { TaxNote } from "../../components/tax-note";

/** The tax line of a deposit whose interest is fully taxable. */
export function SlabTaxNote({ isDeductible }: { readonly isDeductible: boolean }): ReactElement {
  return (
    <TaxNote>
      {isDeductible
        ? "The deposit counts towards your 80C limit in the old regime."
        : "There is no deduction for this deposit."}{" "}
      Interest is taxed at your slab rate.
    </TaxNote>
  );
}
