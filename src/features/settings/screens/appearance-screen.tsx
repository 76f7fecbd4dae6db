import type { ReactElement } from "react";

import { settingsSchema } from "@/core/storage/record-schemas";
import { attemptWrite } from "@/core/stores/attempt-write";
import { saveSetting, useSettingsStore } from "@/core/stores/settings-store";
import { Card } from "@/shared/components/card";
import { Screen } from "@/shared/components/screen";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { AppearanceOption } from "../components/appearance-option";

export function AppearanceScreen(): ReactElement {
  const selectedAppearance = useSettingsStore((settings) => settings.appearance);
  return (
    <Screen title="Appearance">
      <Card>
        <Row role="radiogroup" aria-label="Theme" flexWrap="wrap" gap="$3">
          {settingsSchema.shape.appearance.options.map((appearance) => (
            <AppearanceOption
              key={appearance}
              appearance={appearance}
              isSelected={appearance === selectedAppearance}
              onPress={() => void attemptWrite(saveSetting("appearance", appearance))}
            />
          ))}
        </Row>
      </Card>
      <Text variant="small" color="$textMuted" paddingHorizontal="$1">
        System turns light or dark whenever your phone does.
      </Text>
    </Screen>
  );
}
