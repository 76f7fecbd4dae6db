import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useActiveProfile, useProfileStore } from "@/core/stores/profile-store";
import { usePresetRates } from "@/core/stores/rate-store";
import { useSettingsStore } from "@/core/stores/settings-store";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Notice } from "@/shared/components/notice";
import { SectionLabel } from "@/shared/components/section-label";
import { TabScreen } from "@/shared/components/tab-screen";

import { getAppVersion } from "../app-version";
import { APPEARANCES } from "../appearances";
import { summarizeProfiles, summarizeRates } from "../more-summaries";

export function MoreScreen(): ReactElement {
  const navigation = useStackNavigation();
  const profileCount = useProfileStore(({ profiles }) => profiles.length);
  const activeProfile = useActiveProfile();
  const getPresetRate = usePresetRates();
  const appearance = useSettingsStore((settings) => settings.appearance);
  return (
    <TabScreen title="More">
      <SectionLabel>Your calculations</SectionLabel>
      <ListCard>
        <ListRow
          title="Profiles"
          subtitle={summarizeProfiles(profileCount, activeProfile.name)}
          leading={<IconTile icon="account-multiple-outline" />}
          onPress={() => navigation.navigate("Profiles")}
        />
        <ListRow
          title="Scheme rates"
          subtitle={summarizeRates(getPresetRate)}
          leading={<IconTile icon="percent-outline" tone="success" />}
          onPress={() => navigation.navigate("SchemeRates")}
        />
      </ListCard>
      <SectionLabel>The app</SectionLabel>
      <ListCard>
        <ListRow
          title="Appearance"
          subtitle={APPEARANCES[appearance].summary}
          leading={<IconTile icon="theme-light-dark" tone="accent" />}
          onPress={() => navigation.navigate("Appearance")}
        />
        <ListRow
          title="About & Feedback"
          subtitle={`Version ${getAppVersion()} · write to us`}
          leading={<IconTile icon="information-outline" tone="warning" />}
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
      <Notice icon="lock-outline" title="Your figures are private">
        Lakhwise keeps them on this phone and never sends them to us.
      </Notice>
    </TabScreen>
  );
}
