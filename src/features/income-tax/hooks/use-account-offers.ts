import isDeepEqual from "fast-deep-equal";
import { useMemo } from "react";
import { useFormContext } from "react-hook-form";

import { useProfileAccounts } from "@/core/stores/account-store";
import { listTaxLines, sumTaxLines, type TaxLine } from "@/domain/household/tax-lines";
import {
  getDefaultMergeMode,
  mergeAccountAmount,
  type AccountFieldAmounts,
  type MergeMode,
} from "@/domain/income-tax/account-amounts";
import { useRouteProfile } from "@/features/accounts";

import { useSelectedRules } from "./use-selected-rules";
import { useTaxValue } from "./use-tax-form";
import { formatOptionalAmount, readAmount } from "../form/amount-text";
import type { TaxFormValues } from "../form/tax-form-schema";
import { DEDUCTION_LABELS, INCOME_LABELS } from "../wording/labels";

const DEDUCTION_FIELDS = ["c80C", "nps80CCD1B", "homeLoanInterest"] as const;
const INCOME_FIELDS = ["savingsInterest", "depositInterest"] as const;

/** What the saved accounts offer for one field of the form. */
export interface AccountOffer extends AccountFieldAmounts {
  readonly field: TaxLine["field"];
  readonly path:
    `oldDeductions.${(typeof DEDUCTION_FIELDS)[number]}` | (typeof INCOME_FIELDS)[number];
  readonly label: string;
  /** Null for income. */
  readonly cap: number | null;
  readonly lines: readonly TaxLine[];
  readonly mode: MergeMode;
}

interface AccountOffers {
  readonly accountCount: number;
  readonly status: "notApplied" | "applied" | "outdated";
  /** One offer for each field that accounts fill now or filled before. */
  readonly listOffers: () => AccountOffer[];
  readonly applyOffers: (offers: readonly AccountOffer[]) => void;
}

/** Connects the enclosing tax form to the saved accounts of its own profile. */
export function useAccountOffers(): AccountOffers {
  const { getValues, setValue } = useFormContext<TaxFormValues>();
  const { fy, deductionCaps } = useSelectedRules();
  const appliedAmounts = useTaxValue("appliedAccountAmounts");
  const accounts = useProfileAccounts(useRouteProfile().id);
  const lines = useMemo(() => listTaxLines(accounts, fy), [accounts, fy]);
  const offeredAmounts = sumTaxLines(lines);

  function buildOffer(
    target: Pick<AccountOffer, "field" | "path" | "label" | "cap">,
  ): AccountOffer {
    const amounts = {
      current: readAmount(getValues(target.path)) ?? 0,
      applied: appliedAmounts?.[target.field] ?? 0,
      offered: offeredAmounts[target.field],
    };
    return {
      ...target,
      ...amounts,
      lines: lines.filter((line) => line.field === target.field),
      mode: getDefaultMergeMode(amounts),
    };
  }

  function listOffers(): AccountOffer[] {
    return [
      ...DEDUCTION_FIELDS.map((field) =>
        buildOffer({
          field,
          path: `oldDeductions.${field}`,
          label: DEDUCTION_LABELS[field],
          cap: deductionCaps[field],
        }),
      ),
      ...INCOME_FIELDS.map((field) =>
        buildOffer({ field, path: field, label: INCOME_LABELS[field], cap: null }),
      ),
    ].filter(({ offered, applied }) => offered > 0 || applied > 0);
  }

  function applyOffers(offers: readonly AccountOffer[]): void {
    for (const offer of offers) {
      setValue(offer.path, formatOptionalAmount(mergeAccountAmount(offer, offer.mode)), {
        shouldDirty: true,
      });
    }
    setValue("appliedAccountAmounts", offeredAmounts, { shouldDirty: true });
  }

  const appliedStatus = isDeepEqual(appliedAmounts, offeredAmounts) ? "applied" : "outdated";
  return {
    accountCount: new Set(lines.map((line) => line.accountId)).size,
    status: appliedAmounts === null ? "notApplied" : appliedStatus,
    listOffers,
    applyOffers,
  };
}
