import Slider from "@react-native-community/slider";
import { useThemeName } from "@tamagui/core";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Deferred } from "@/shared/components/deferred";
import { TOUCH_TARGET } from "@/shared/theme/metrics";
import { useColors } from "@/shared/theme/use-colors";

const DARK_THUMB = require("../../../assets/controls/slider-thumb-dark.png");
const LIGHT_THUMB = require("../../../assets/controls/slider-thumb-light.png");

const styles = StyleSheet.create({
  frame: { height: TOUCH_TARGET, marginTop: -2, marginBottom: -8 },
  // The library styles only its wrapper. A row stretches the native view to the full touch target.
  slider: { height: TOUCH_TARGET, flexDirection: "row" },
});

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

interface FieldSliderProps {
  readonly label: string;
  readonly range: SliderRange;
  /** May lie outside `range`; the thumb then rests at the nearer end. */
  readonly value: number;
  readonly valueText: string;
  readonly onChange: (value: number) => void;
}

/** The native slider holds a 32-bit float, so it counts steps and never holds an amount. */
export function FieldSlider({
  label,
  range,
  value,
  valueText,
  onChange,
}: FieldSliderProps): ReactElement {
  const colors = useColors();
  const thumbImage = useThemeName() === "dark" ? DARK_THUMB : LIGHT_THUMB;
  const { min, max, step } = range;
  const stepCount = Math.round((max - min) / step);
  const stepIndex = Math.min(stepCount, Math.max(0, Math.round((value - min) / step)));

  function handleStepChange(nextStepIndex: number): void {
    onChange(Number(Math.min(max, min + nextStepIndex * step).toFixed(2)));
  }

  return (
    <View style={styles.frame}>
      <Deferred>
        <Slider
          accessibilityLabel={`${label} slider`}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={stepIndex}
          maximumValue={stepCount}
          step={1}
          value={stepIndex}
          onSlidingStart={() => Keyboard.dismiss()}
          onValueChange={handleStepChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbImage={thumbImage}
          style={styles.slider}
        />
      </Deferred>
    </View>
  );
}
