import type { ReactElement, ReactNode } from "react";

import type { Calculation } from "@/domain/accounts/calculation";
import { AccountTodayCard } from "@/features/household";
import { Disclaimer } from "@/shared/components/disclaimer";
import { Screen } from "@/shared/components/screen";

import type { CalculationDescription } from "../calculation-description";
import { CalculatorHeaderActions } from "../components/calculator-header-actions";
import { ResultActions } from "../components/result-actions";
import { useRouteAccount } from "../hooks/use-route-account";

interface CalculatorResultScreenProps {
  readonly calculation: Calculation;
  readonly description: CalculationDescription;
  readonly hero: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every result: help, a saved account's state today, the disclaimer, Share and Save. */
export function CalculatorResultScreen({
  calculation,
  description,
  hero,
  children,
}: CalculatorResultScreenProps): ReactElement {
  const account = useRouteAccount();
  return (
    <Screen
      title={account?.name ?? description.title}
      subtitle={description.subtitle}
      actions={<CalculatorHeaderActions type={calculation.type} />}
      footer={<ResultActions calculation={calculation} description={description} />}
    >
      {hero}
      {account && <AccountTodayCard account={{ ...account, ...calculation }} />}
      {children}
      <Disclaimer />
    </Screen>
  );
}
