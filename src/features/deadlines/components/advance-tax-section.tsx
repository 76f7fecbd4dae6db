import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import { useActiveProfile } from "@/core/stores/profile-store";
import { getFinancialYear, type FinancialYear } from "@/domain/calendar/financial-year";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { LinkButton } from "@/shared/components/link-button";
import { SectionLabel } from "@/shared/components/section-label";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { explainAdvanceTax } from "../advance-tax-wording";
import { InstalmentRows } from "./instalment-rows";
import { useAdvanceTax } from "../hooks/use-advance-tax";

/** The active profile's instalments. Without a tax account, it shows only for the current year. */
export function AdvanceTaxSection({ fy }: { readonly fy: FinancialYear }): ReactElement | null {
  const navigation = useStackNavigation();
  const today = useToday();
  const profile = useActiveProfile();
  const { accountId, advanceTax } = useAdvanceTax(fy);
  if (advanceTax === null && fy !== getFinancialYear(today)) {
    return null;
  }
  const { title, message } = explainAdvanceTax(advanceTax, fy);
  return (
    <>
      <SectionLabel>Your advance tax</SectionLabel>
      <Card title={title} trailing={<Badge label={profile.name} />}>
        <Text variant="small" color="$textMuted">
          {message}
        </Text>
        {advanceTax?.status === "LIABLE" && <InstalmentRows schedule={advanceTax} />}
        <Row>
          <LinkButton
            label={advanceTax === null ? "Work out your tax" : "Update tax paid"}
            trailingIcon="chevron-right"
            isSmall
            onPress={() => navigation.navigate("CalculatorForm", { type: "INCOME_TAX", accountId })}
          />
        </Row>
      </Card>
    </>
  );
}
