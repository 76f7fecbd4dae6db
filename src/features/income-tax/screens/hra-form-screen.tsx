import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import type { HraPeriod } from "@/domain/income-tax/hra";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { CalculatorFormScreen, useSavedInput } from "@/features/accounts";
import { Card } from "@/shared/components/card";

import { TaxYearField } from "../components/form/tax-year-field";
import { HraPeriodList } from "../components/hra/hra-period-list";
import { formatHraPeriodValues, hraFormSchema } from "../form/hra-form";

const DEFAULT_PERIOD: HraPeriod = {
  monthCount: MONTHS_PER_YEAR,
  monthlyBasicPlusDa: 50_000,
  monthlyHra: 20_000,
  monthlyRent: 18_000,
  city: null,
};

export function HraFormScreen(): ReactElement {
  const today = useToday();
  const savedInput = useSavedInput("HRA");

  const input = savedInput ?? { fy: getDefaultTaxYear(today).fy, periods: [DEFAULT_PERIOD] };
  const defaultValues = { ...input, periods: input.periods.map(formatHraPeriodValues) };

  return (
    <CalculatorFormScreen type="HRA" defaultValues={defaultValues} schema={hraFormSchema}>
      <TaxYearField />
      <Card>
        <HraPeriodList name="periods" isRequired />
      </Card>
    </CalculatorFormScreen>
  );
}
