import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { findTaxAccount, type TaxAccount } from "@/domain/accounts/find-tax-account";
import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { calculateIncomeTax, type IncomeTax } from "@/domain/income-tax/income-tax";
import { countEnteredMonths, getMonthToEnter } from "@/domain/income-tax/salary";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Badge } from "@/shared/components/badge";
import { Hero } from "@/shared/components/hero";
import { LinkButton } from "@/shared/components/link-button";
import type { Action } from "@/shared/components/notice";
import { Column, Row, SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatMonthName } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { REGIME_LABELS } from "../wording/labels";

interface MonthProgressProps {
  readonly enteredMonthCount: number;
  readonly status: string;
  readonly action: Action;
}

function MonthProgress({ enteredMonthCount, status, action }: MonthProgressProps): ReactElement {
  return (
    <>
      <Row gap="$1" aria-hidden>
        {Array.from({ length: MONTHS_PER_YEAR }, (_, monthOffset) => (
          <Column
            key={monthOffset}
            flex={1}
            height={6}
            borderRadius="$pill"
            backgroundColor={monthOffset < enteredMonthCount ? "$onHeroAccent" : "$heroSubtle"}
          />
        ))}
      </Row>
      <SpreadRow rowGap="$2">
        <Text variant="small" color="$onHeroMuted" flexShrink={1}>
          {status}
        </Text>
        <LinkButton {...action} color="onHero" trailingIcon="arrow-right" isSmall />
      </SpreadRow>
    </>
  );
}

function describeSaving({ saving, cheaperRegime }: IncomeTax): string {
  if (saving === 0) {
    return "The same in both regimes";
  }
  return `${formatRupees(saving)} less than the ${cheaperRegime === "new" ? "old" : "new"} regime`;
}

interface SavedTaxHeroProps {
  readonly label: string;
  readonly account: TaxAccount;
}

function SavedTaxHero({ label, account }: SavedTaxHeroProps): ReactElement {
  const navigation = useStackNavigation();
  const { id: accountId, type, input } = account;
  const salaryMonth = getMonthToEnter(input, useToday()) ?? undefined;
  const tax = calculateIncomeTax(input);
  const enteredMonthCount = countEnteredMonths(input.monthlySalary);

  return (
    <Hero
      label={label}
      value={formatRupees(tax[tax.cheaperRegime].totalTax)}
      caption={describeSaving(tax)}
      trailing={<Badge tone="hero" label={REGIME_LABELS[tax.cheaperRegime]} />}
    >
      <MonthProgress
        enteredMonthCount={enteredMonthCount}
        status={`${enteredMonthCount} of ${MONTHS_PER_YEAR} months entered`}
        action={{
          label: salaryMonth ? `Add ${formatMonthName(salaryMonth)}` : "Review my tax",
          onPress: () => navigation.navigate("CalculatorForm", { type, accountId, salaryMonth }),
        }}
      />
    </Hero>
  );
}

/** The active profile's saved tax for the running year, or an invitation to calculate it. */
export function HomeTaxHero(): ReactElement {
  const navigation = useStackNavigation();
  const { fy } = getDefaultTaxYear(useToday());
  const account = findTaxAccount(useProfileAccounts(useActiveProfile().id), fy);
  const label = `Your tax for FY ${fy}`;

  if (account) {
    return <SavedTaxHero label={label} account={account} />;
  }
  return (
    <Hero label={label} value="Old or new?" caption="See which regime costs you less.">
      <MonthProgress
        enteredMonthCount={0}
        status="Start with one payslip"
        action={{
          label: "Find my tax",
          onPress: () => navigation.navigate("CalculatorForm", { type: "INCOME_TAX" }),
        }}
      />
    </Hero>
  );
}
