import type { ReactElement } from "react";

import { ListCard } from "@/shared/components/card";
import { DISCLAIMER } from "@/shared/components/disclaimer";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Screen } from "@/shared/components/screen";
import { SectionLabel } from "@/shared/components/section-label";

import { AppIdentity } from "../components/app-identity";
import { FeedbackSection } from "../components/feedback-section";

function DataCard(): ReactElement {
  return (
    <ListCard>
      <ListRow
        title="Kept on this phone"
        subtitle="There is no sign-in, and your profiles and accounts are never sent to us. Uninstalling removes them from the phone."
        leading={<IconTile icon="cellphone-lock" tone="success" />}
      />
      <ListRow
        title="Carried by your phone’s backup"
        subtitle="If your phone’s own backup is on, it includes them. Restore that backup to bring them to a new phone."
        leading={<IconTile icon="backup-restore" tone="success" />}
      />
      <ListRow
        title="Online only for videos"
        subtitle="Videos load from YouTube, under its privacy policy, and only when you ask for one."
        leading={<IconTile icon="play-circle-outline" tone="success" />}
      />
    </ListCard>
  );
}

function NoticesCard(): ReactElement {
  return (
    <ListCard>
      <ListRow
        title="Estimates, not advice"
        subtitle={DISCLAIMER}
        leading={<IconTile icon="alert-circle-outline" tone="warning" />}
      />
      <ListRow
        title="Not a government app"
        subtitle="Lakhwise is not affiliated with, or endorsed by, the Government of India, India Post or the makers of the videos."
        leading={<IconTile icon="bank-off-outline" tone="warning" />}
      />
    </ListCard>
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About & Feedback">
      <AppIdentity />
      <SectionLabel>Write to us</SectionLabel>
      <FeedbackSection />
      <SectionLabel>Please note</SectionLabel>
      <NoticesCard />
      <SectionLabel>Your data</SectionLabel>
      <DataCard />
    </Screen>
  );
}
