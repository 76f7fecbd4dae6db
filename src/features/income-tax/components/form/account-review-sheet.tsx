import { useState, type ReactElement } from "react";

import {
  getTypedAmount,
  mergeAccountAmount,
  type MergeMode,
} from "@/domain/income-tax/account-amounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { Button } from "@/shared/components/button";
import { Card } from "@/shared/components/card";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Sheet } from "@/shared/components/sheet";
import { Divider } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatRupees } from "@/shared/format/numbers";

import type { AccountOffer } from "../../hooks/use-account-offers";
import { useTaxValue } from "../../hooks/use-tax-form";
import { Footnote } from "../footnote";

const MERGE_OPTIONS = [
  { value: "REPLACE", label: "Replace it" },
  { value: "ADD", label: "Add to it" },
] as const;

interface OfferCardProps {
  readonly offer: AccountOffer;
  readonly onChangeMode: (mode: MergeMode) => void;
}

function OfferCard({ offer, onChangeMode }: OfferCardProps): ReactElement {
  const { label, lines, cap, mode, applied, offered } = offer;
  const typedAmount = getTypedAmount(offer);
  const mergedAmount = mergeAccountAmount(offer, mode);
  const isCapped = cap !== null && mergedAmount > cap;
  return (
    <Card title={label}>
      {lines.map(({ accountId, accountName, type, amount }) => (
        <ValueRow
          key={accountId}
          label={accountName}
          note={accountName === CALCULATORS[type].name ? undefined : CALCULATORS[type].name}
          value={formatRupees(amount)}
        />
      ))}
      {applied > 0 && applied !== offered && (
        <Footnote>The {formatRupees(applied)} that you applied earlier is taken out.</Footnote>
      )}
      {typedAmount > 0 && <ValueRow label="You typed" value={formatRupees(typedAmount)} />}
      {typedAmount > 0 && offered > 0 && (
        <SegmentedControl
          label={`Typed amount for ${label}`}
          options={MERGE_OPTIONS}
          value={mode}
          onChange={onChangeMode}
        />
      )}
      <Divider />
      <ValueRow
        label="New amount"
        note={isCapped ? `Only ${formatRupees(cap)} counts` : undefined}
        value={formatRupees(mergedAmount)}
        isTotal
      />
    </Card>
  );
}

interface AccountReviewSheetProps {
  readonly initialOffers: readonly AccountOffer[];
  readonly onApply: (offers: readonly AccountOffer[]) => void;
  readonly onClose: () => void;
}

export function AccountReviewSheet({
  initialOffers,
  onApply,
  onClose,
}: AccountReviewSheetProps): ReactElement {
  const fy = useTaxValue("fy");
  const [offers, setOffers] = useState(initialOffers);

  function setMode(field: AccountOffer["field"], mode: MergeMode): void {
    setOffers(offers.map((offer) => (offer.field === field ? { ...offer, mode } : offer)));
  }

  return (
    <Sheet
      title="From your accounts"
      onClose={onClose}
      footer={<Button label="Apply to the form" fillsRow onPress={() => onApply(offers)} />}
    >
      <Text variant="small" color="$textMuted">
        Estimates for the whole of FY {fy}. Nothing changes until you apply them.
      </Text>
      {offers.map((offer) => (
        <OfferCard
          key={offer.field}
          offer={offer}
          onChangeMode={(mode) => setMode(offer.field, mode)}
        />
      ))}
    </Sheet>
  );
}
