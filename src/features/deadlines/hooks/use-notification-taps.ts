import { useEffect, useEffectEvent } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { parseNotificationId } from "@/core/reminders/notification-id";
import { useServices } from "@/core/services/services-context";
import { useProfileAccounts } from "@/core/stores/account-store";
import { useActiveProfile } from "@/core/stores/profile-store";
import { findTaxAccount } from "@/domain/accounts/find-tax-account";
import type { YearMonth } from "@/domain/calendar/dates";
import { getFinancialYear } from "@/domain/calendar/financial-year";

/** Opens the screen for a tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { scheduler } = useServices();
  const navigation = useStackNavigation();
  const accounts = useProfileAccounts(useActiveProfile().id);

  function openSalaryEntry(salaryMonth: YearMonth): void {
    const accountId = findTaxAccount(accounts, getFinancialYear(salaryMonth))?.id;
    // `navigate` would replace the params of an open form, and with them its unsaved edits.
    navigation.push("CalculatorForm", { type: "INCOME_TAX", accountId, salaryMonth });
  }

  const handleTap = useEffectEvent((notificationId: string) => {
    const { kind, key } = parseNotificationId(notificationId);
    switch (kind) {
      case "deadline":
        return navigation.popTo("Tabs", { screen: "Deadlines" });
      case "salary":
        return openSalaryEntry(key);
      case "maturity":
        return navigation.navigate("Household");
    }
  });

  useEffect(() => scheduler.subscribeToTaps((id) => handleTap(id)), [scheduler]);
}
