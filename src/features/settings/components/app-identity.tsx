import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { RADIUS } from "@/shared/theme/metrics";

import { getAppVersion } from "../app-version";

const APP_ICON = require("../../../../assets/brand/icon.png");

const styles = StyleSheet.create({ icon: { width: 76, height: 76, borderRadius: RADIUS.panel } });

export function AppIdentity(): ReactElement {
  return (
    <Column alignItems="center" gap="$3" paddingVertical="$2">
      <Image source={APP_ICON} style={styles.icon} aria-hidden />
      <Column alignItems="center" gap="$half">
        <Text variant="title">Lakhwise</Text>
        <Text color="$textMuted" textAlign="center">
          Tax and savings calculators for India
        </Text>
        <Text variant="small" color="$textMuted">
          Version {getAppVersion()}
        </Text>
      </Column>
    </Column>
  );
}
