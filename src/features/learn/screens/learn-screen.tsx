import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useOnlineStatus } from "@/core/services/use-online-status";
import { CalculatorTile } from "@/shared/catalogue/calculator-tile";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { CALCULATOR_GROUPS, type CalculatorGroup } from "@/shared/catalogue/groups";
import { ListCard } from "@/shared/components/card";
import { Deferred } from "@/shared/components/deferred";
import { ListRow } from "@/shared/components/list-row";
import { SectionLabel } from "@/shared/components/section-label";
import { TabScreen } from "@/shared/components/tab-screen";

import { OfflineVideoNotice } from "../video/offline-video-notice";

/** The groups that fill the first viewport. */
const VISIBLE_GROUP_COUNT = 2;

function GuideGroup({ title, types }: CalculatorGroup): ReactElement {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>
        {types.map((type) => (
          <ListRow
            key={type}
            title={CALCULATORS[type].name}
            subtitle={CALCULATORS[type].description}
            leading={<CalculatorTile type={type} />}
            onPress={() => navigation.navigate("Guide", { type })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function LearnScreen(): ReactElement {
  const isOnline = useOnlineStatus();
  const groups = CALCULATOR_GROUPS.map((group) => <GuideGroup key={group.title} {...group} />);
  return (
    <TabScreen title="Learn">
      {!isOnline && <OfflineVideoNotice />}
      {groups.slice(0, VISIBLE_GROUP_COUNT)}
      <Deferred>{groups.slice(VISIBLE_GROUP_COUNT)}</Deferred>
    </TabScreen>
  );
}
