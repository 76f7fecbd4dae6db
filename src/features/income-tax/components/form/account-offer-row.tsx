import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { showToast } from "@/shared/components/toast-store";
import { formatCount } from "@/shared/format/numbers";

import { AccountReviewSheet } from "./account-review-sheet";
import { useAccountOffers, type AccountOffer } from "../../hooks/use-account-offers";

const STATUS_APPEARANCES = {
  notApplied: { title: "Fill from saved accounts", icon: "wallet-outline", tone: "primary" },
  applied: { title: "Filled from saved accounts", icon: "check", tone: "success" },
  outdated: { title: "Update from saved accounts", icon: "update", tone: "warning" },
} as const;

/** Renders nothing while the profile has no account that bears on the year's tax. */
export function AccountOfferRow(): ReactElement | null {
  const { accountCount, status, listOffers, applyOffers } = useAccountOffers();
  const [reviewedOffers, setReviewedOffers] = useState<readonly AccountOffer[] | null>(null);
  const { title, icon, tone } = STATUS_APPEARANCES[status];
  const isOutdated = status === "outdated";

  function openReview(): void {
    Keyboard.dismiss();
    setReviewedOffers(listOffers());
  }

  function applyReview(offers: readonly AccountOffer[]): void {
    applyOffers(offers);
    setReviewedOffers(null);
    showToast("The form now has these amounts");
  }

  if (accountCount === 0 && !isOutdated) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          title={title}
          subtitle={
            isOutdated
              ? "They no longer match this form"
              : `Amounts from ${formatCount(accountCount, "account")}`
          }
          leading={<IconTile icon={icon} tone={tone} />}
          onPress={openReview}
        />
      </ListCard>
      {reviewedOffers && (
        <AccountReviewSheet
          initialOffers={reviewedOffers}
          onApply={applyReview}
          onClose={() => setReviewedOffers(null)}
        />
      )}
    </>
  );
}
