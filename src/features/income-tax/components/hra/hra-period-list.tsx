import type { ReactElement } from "react";

import { HRA_CITIES } from "@/domain/income-tax/hra";
import { formatCount, formatPercent, formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { NumberField } from "@/shared/forms/number-field";

import { readAmount } from "../../form/amount-text";
import { appendHraPeriod, readMonthCount, type HraPeriodValues } from "../../form/hra-form";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { OTHER_CITY_LABEL } from "../../wording/labels";
import { EntryList } from "../form/entry-list";

const CITY_OPTIONS = [...HRA_CITIES, null].map((city) => ({
  value: city,
  label: city ?? OTHER_CITY_LABEL,
}));

function describePeriod(period: HraPeriodValues): string {
  return [
    formatCount(readMonthCount(period), "month"),
    `${formatRupees(readAmount(period.monthlyRent) ?? 0)} rent`,
    period.city ?? OTHER_CITY_LABEL,
  ].join(" · ");
}

function HraPeriodFields({ path }: { readonly path: string }): ReactElement {
  const { metroCities, metroPercent, nonMetroPercent } = useSelectedRules().hra;
  return (
    <>
      <NumberField name={`${path}.monthlyBasicPlusDa`} label="Monthly basic + DA" unit="rupees" />
      <NumberField name={`${path}.monthlyHra`} label="Monthly HRA" unit="rupees" />
      <NumberField name={`${path}.monthlyRent`} label="Monthly rent" unit="rupees" />
      <NumberField name={`${path}.monthCount`} label="Months rented" unit="months" />
      <ChoiceField
        name={`${path}.city`}
        label="City"
        hint={`Up to ${formatPercent(metroPercent)} of basic + DA in ${metroCities.join(", ")}; ${formatPercent(nonMetroPercent)} elsewhere.`}
        options={CITY_OPTIONS}
        appearance="chips"
      />
    </>
  );
}

interface HraPeriodListProps {
  /** The path of the periods in the enclosing tax or HRA form. */
  readonly name: string;
  readonly addLabel?: string;
  readonly isRequired?: boolean;
}

export function HraPeriodList({
  name,
  addLabel = "Add a raise or a move",
  isRequired,
}: HraPeriodListProps): ReactElement {
  return (
    <EntryList
      name={name}
      entryTitle="Period"
      addLabel={addLabel}
      isRequired={isRequired}
      appendEntry={appendHraPeriod}
      describeEntry={describePeriod}
      renderFields={(path) => <HraPeriodFields path={path} />}
    />
  );
}
