import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import type { TaxInput } from "@/domain/income-tax/tax-input";
import { calculateTaxPlan } from "@/domain/income-tax/tax-plan";
import { CalculatorResultScreen, useRouteProfile } from "@/features/accounts";
import { Deferred } from "@/shared/components/deferred";

import { AdvanceTaxCard } from "../components/result/advance-tax-card";
import { BalanceCard } from "../components/result/balance-card";
import { InvestMoreCard } from "../components/result/invest-more-card";
import { MonthByMonthCard } from "../components/result/month-by-month-card";
import { RebateReadingNotice, RegimeChoiceNotice } from "../components/result/regime-notices";
import { RegimesCard } from "../components/result/regimes-card";
import { TaxHero } from "../components/result/tax-hero";
import { describeTax } from "../wording/describe-tax";

export function TaxResultScreen({ input }: { readonly input: TaxInput }): ReactElement {
  const profile = useRouteProfile();
  const plan = calculateTaxPlan(input, useToday());

  return (
    <CalculatorResultScreen
      calculation={{ type: "INCOME_TAX", input }}
      description={describeTax(input, plan, profile.name)}
      hero={<TaxHero plan={plan} />}
    >
      <RegimeChoiceNotice input={input} plan={plan} />
      <RegimesCard input={input} plan={plan} />
      {plan.otherRebateReading && <RebateReadingNotice {...plan.otherRebateReading} />}
      <Deferred>
        <BalanceCard input={input} plan={plan} />
        <AdvanceTaxCard input={input} plan={plan} />
        <InvestMoreCard input={input} plan={plan} />
        <MonthByMonthCard {...plan.accrual} />
      </Deferred>
    </CalculatorResultScreen>
  );
}
