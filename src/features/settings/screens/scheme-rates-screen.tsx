import { Fragment, useState, type ReactElement } from "react";

import { usePresetRates } from "@/core/stores/rate-store";
import { RATE_KEYS, type RateKey } from "@/domain/rates/scheme-rate";
import { ListCard } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Screen } from "@/shared/components/screen";
import { SectionLabel } from "@/shared/components/section-label";

import { RateEditSheet } from "../components/rate-edit-sheet";
import { RateResetAllSheet } from "../components/rate-reset-all-sheet";
import { RateRow } from "../components/rate-row";
import { RATE_CATALOGUE, RATE_GROUPS } from "../rate-catalogue";

export function SchemeRatesScreen(): ReactElement {
  const getPresetRate = usePresetRates();
  const [selectedKey, setSelectedKey] = useState<RateKey | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const hasEdits = RATE_KEYS.some((key) => getPresetRate(key).source === "USER");
  const resetAction = { label: "Reset all rates", onPress: () => setIsConfirmingReset(true) };

  return (
    <Screen title="Scheme rates">
      <Notice action={hasEdits ? resetAction : undefined}>
        New calculations start from these rates. Tap one to change it. Saved accounts keep their
        own.
      </Notice>
      {RATE_GROUPS.map(({ title, rateKeys }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {rateKeys.map((key) => (
              <RateRow
                key={key}
                name={RATE_CATALOGUE[key].name}
                presetRate={getPresetRate(key)}
                onPress={() => setSelectedKey(key)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {selectedKey && <RateEditSheet rateKey={selectedKey} onClose={() => setSelectedKey(null)} />}
      {isConfirmingReset && <RateResetAllSheet onClose={() => setIsConfirmingReset(false)} />}
    </Screen>
  );
}
