import { useEffect, useRef, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { usePresetRates } from "@/core/stores/rate-store";
import type { SchemeType } from "@/domain/calculator-type";
import type { RateKey } from "@/domain/rates/scheme-rate";
import { useSavedInput } from "@/features/accounts";

import { DepositRateField } from "./deposit-fields";

interface SyncedRateFieldProps {
  readonly type: SchemeType;
  readonly rateKey: RateKey;
}

/** Takes the preset of each new `rateKey`, unless the user typed the rate or the account is saved. */
export function SyncedRateField({ type, rateKey }: SyncedRateFieldProps): ReactElement {
  const { getValues, setValue } = useFormContext();
  const getPresetRate = usePresetRates();
  const isSavedAccount = useSavedInput(type) !== undefined;
  const presetText = String(getPresetRate(rateKey).rate);
  const appliedTextRef = useRef(presetText);

  useEffect(() => {
    const isCustomRate = isSavedAccount || getValues("annualRate") !== appliedTextRef.current;
    if (!isCustomRate && presetText !== appliedTextRef.current) {
      appliedTextRef.current = presetText;
      setValue("annualRate", presetText);
    }
  }, [presetText, isSavedAccount, getValues, setValue]);

  return <DepositRateField rateKey={rateKey} />;
}
