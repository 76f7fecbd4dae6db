import { useState, type ReactElement } from "react";

import type { SharedFile } from "@/core/services/services";
import { useServices } from "@/core/services/services-context";
import { useToday } from "@/core/services/use-today";
import { Button } from "@/shared/components/button";
import { ListCard } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Sheet } from "@/shared/components/sheet";
import { showErrorToast } from "@/shared/components/toast-store";
import { useExclusiveAction } from "@/shared/components/use-exclusive-action";
import { useLayout } from "@/shared/theme/use-layout";

import type { CalculationDescription } from "../calculation-description";
import { buildScheduleFile, buildSummaryFile } from "../shared-files";

export const SHARE_BUTTON_PROPS = {
  label: "Share",
  icon: "share-variant",
  variant: "secondary",
} as const;

export function ShareButton({
  description,
}: {
  readonly description: CalculationDescription;
}): ReactElement {
  const { sharer } = useServices();
  const today = useToday();
  const { isLargeText } = useLayout();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const { title, buildScheduleCsv } = description;

  // Android rejects a second share while one is open.
  const { runAction: shareFile } = useExclusiveAction(async (file: SharedFile) => {
    try {
      await sharer.shareFile(file);
      // Not earlier, because on iOS this sheet presents the system share sheet.
      setIsChoosingFormat(false);
    } catch {
      showErrorToast("Couldn’t share this. Please try again.");
    }
  });

  function shareSummary(): void {
    shareFile(buildSummaryFile(description, today));
  }

  return (
    <>
      <Button
        {...SHARE_BUTTON_PROPS}
        fillsRow={isLargeText}
        onPress={buildScheduleCsv ? () => setIsChoosingFormat(true) : shareSummary}
      />
      {isChoosingFormat && buildScheduleCsv && (
        <Sheet title="Share" onClose={() => setIsChoosingFormat(false)}>
          <ListCard>
            <ListRow
              title="Summary"
              subtitle="Your inputs and the result, as text"
              leading={<IconTile icon="text-box-outline" />}
              onPress={shareSummary}
            />
            <ListRow
              title="Full schedule"
              subtitle="Every month, as a CSV file for a spreadsheet"
              leading={<IconTile icon="table" tone="success" />}
              onPress={() => shareFile(buildScheduleFile(title, buildScheduleCsv()))}
            />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
