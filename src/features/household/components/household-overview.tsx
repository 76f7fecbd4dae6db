import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import type { Holding } from "@/domain/household/holdings";
import { Card } from "@/shared/components/card";
import { Deferred } from "@/shared/components/deferred";
import { EmptyState } from "@/shared/components/empty-state";
import { Notice } from "@/shared/components/notice";

import { KindsCard } from "./kinds-card";
import { MembersCard } from "./members-card";
import { TotalsHero } from "./totals-hero";

/** The family's totals. `holdings` is `null` while the ledgers are being built. */
export function HouseholdOverview({
  holdings,
}: {
  readonly holdings: readonly Holding[] | null;
}): ReactElement {
  const navigation = useStackNavigation();
  if (holdings?.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="account-group-outline"
          title="Nothing to add up yet"
          message="Save the deposits, funds and loans that your family has. Plans aren’t counted."
          action={{
            label: "Browse calculators",
            onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <TotalsHero holdings={holdings} />
      {holdings ? (
        <>
          <MembersCard holdings={holdings} />
          <Deferred>
            <KindsCard holdings={holdings} />
          </Deferred>
        </>
      ) : (
        <Notice icon="timer-sand">Adding up your family’s accounts…</Notice>
      )}
    </>
  );
}
