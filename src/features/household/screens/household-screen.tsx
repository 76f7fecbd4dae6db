import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToday } from "@/core/services/use-today";
import type { TimelineMonth } from "@/domain/household/timeline";
import { ScreenHeader } from "@/shared/components/screen-header";
import { SectionLabel } from "@/shared/components/section-label";
import { Column } from "@/shared/components/stack";
import { formatDate } from "@/shared/format/dates";
import { GUTTER } from "@/shared/theme/metrics";

import { HouseholdOverview } from "../components/household-overview";
import { TimelineFooter } from "../components/timeline-footer";
import { TimelineMonthCard } from "../components/timeline-month-card";
import { useHousehold } from "../hooks/use-household";

function renderMonth({ item }: { readonly item: TimelineMonth }): ReactElement {
  return (
    <Column paddingBottom="$3">
      <TimelineMonthCard {...item} />
    </Column>
  );
}

export function HouseholdScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { holdings, timeline } = useHousehold();
  return (
    <Column flex={1}>
      <ScreenHeader title="Whole family" subtitle={`As of ${formatDate(today)}`} />
      <FlatList
        data={timeline}
        renderItem={renderMonth}
        keyExtractor={({ month }) => month}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        ListHeaderComponent={
          <Column gap="$3" paddingTop="$1" paddingBottom="$3">
            <HouseholdOverview holdings={holdings} />
            {timeline.length > 0 && <SectionLabel>Next 12 months</SectionLabel>}
          </Column>
        }
        ListFooterComponent={TimelineFooter}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + insets.bottom }}
      />
    </Column>
  );
}
