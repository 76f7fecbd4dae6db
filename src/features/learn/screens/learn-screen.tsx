import { Fragment, type ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useOnlineStatus } from "@/core/services/use-online-status";
import { CalculatorTile } from "@/shared/catalogue/calculator-tile";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { CALCULATOR_GROUPS } from "@/shared/catalogue/groups";
import { ListCard } from "@/shared/components/card";
import { ListRow } from "@/shared/components/list-row";
import { SectionLabel } from "@/shared/components/section-label";
import { TabScreen } from "@/shared/components/tab-screen";

import { OfflineVideoNotice } from "../video/offline-video-notice";

export function LearnScreen(): ReactElement {
  const navigation = useStackNavigation();
  const isOnline = useOnlineStatus();
  return (
    <TabScreen title="Learn">
      {!isOnline && <OfflineVideoNotice />}
      {CALCULATOR_GROUPS.map(({ title, types }) => (
        <Fragment key={title}>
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
        </Fragment>
      ))}
    </TabScreen>
  );
}
