import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { LinkButton } from "@/shared/components/link-button";

import { TotalsHero } from "./totals-hero";
import { useHoldings } from "../hooks/use-holdings";

export function ProfileTotalsHero(): ReactElement {
  const navigation = useStackNavigation();
  const accounts = useProfileAccounts(useActiveProfile().id);
  const holdings = useHoldings(accounts, useToday());
  return (
    <TotalsHero
      holdings={holdings}
      link={
        <LinkButton
          label="Whole family"
          color="onHero"
          trailingIcon="chevron-right"
          isSmall
          onPress={() => navigation.navigate("Household")}
        />
      }
    />
  );
}
