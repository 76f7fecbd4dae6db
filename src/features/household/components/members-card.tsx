import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { attemptWrite } from "@/core/stores/attempt-write";
import { useProfileStore } from "@/core/stores/profile-store";
import { saveSetting } from "@/core/stores/settings-store";
import type { Profile } from "@/domain/accounts/profile";
import type { Holding } from "@/domain/household/holdings";
import { sumHoldings, sumProfileHoldings, type Totals } from "@/domain/household/totals";
import { ProfileAvatar } from "@/features/profiles";
import { LegendItem } from "@/shared/charts/legend";
import { FittedText } from "@/shared/components/fitted-text";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Row, SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";
import { formatRupees } from "@/shared/format/numbers";
import { CARD_PADDING } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { PagedListCard } from "./paged-list-card";

interface MemberRowProps {
  readonly profile: Profile;
  readonly totals: Totals;
  readonly familySavings: number;
}

function MemberRow({ profile, totals, familySavings }: MemberRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { cardContentWidth, isLargeText } = useLayout();
  const savingsText = formatRupees(totals.savings);
  const debtText = totals.debt > 0 ? `${formatRupees(totals.debt)} to repay` : "No loans";
  const outflowText = `${formatRupees(totals.monthlyOutflow)} a month`;

  async function openSavedAccounts(): Promise<void> {
    if (await attemptWrite(saveSetting("activeProfileId", profile.id))) {
      navigation.popTo("Tabs", { screen: "Saved" });
    }
  }

  return (
    <Touchable
      aria-label={`${profile.name}, savings ${savingsText}, ${debtText}, going out ${outflowText}`}
      onPress={() => void openSavedAccounts()}
    >
      <Row gap="$3" paddingHorizontal={CARD_PADDING} paddingVertical="$3">
        {!isLargeText && <ProfileAvatar profile={profile} />}
        <Column flex={1} gap={6}>
          <SpreadRow rowGap={0}>
            <Text weight="semibold" flexShrink={1}>
              {profile.name}
            </Text>
            <FittedText size="body" weight="semibold" maxWidth={cardContentWidth}>
              {savingsText}
            </FittedText>
          </SpreadRow>
          <Column aria-hidden>
            <ProgressBar
              label="Share of the family’s savings"
              fraction={familySavings > 0 ? totals.savings / familySavings : 0}
              color="chartPrincipal"
            />
          </Column>
          <SpreadRow rowGap={0}>
            <Text
              variant="caption"
              color={totals.debt > 0 ? "$warning" : "$textMuted"}
              flexShrink={1}
            >
              {debtText}
            </Text>
            <Text variant="caption" color="$textMuted" flexShrink={1}>
              Pays {outflowText}
            </Text>
          </SpreadRow>
        </Column>
      </Row>
    </Touchable>
  );
}

/** Each member's totals. A row switches to that member and opens Saved. */
export function MembersCard({ holdings }: { readonly holdings: readonly Holding[] }): ReactElement {
  const { profiles } = useProfileStore();
  const familySavings = sumHoldings(holdings).savings;
  return (
    <PagedListCard
      title="By member"
      trailing={<LegendItem label="Savings" color="chartPrincipal" />}
      items={profiles}
      renderRow={(profile) => (
        <MemberRow
          key={profile.id}
          profile={profile}
          totals={sumProfileHoldings(holdings, profile.id)}
          familySavings={familySavings}
        />
      )}
    />
  );
}
