import { memo, useState, type ReactElement } from "react";
import { Platform, Pressable, View } from "react-native";

import { Text } from "@/shared/components/text";
import { FONT_FAMILY, FONT_SIZE } from "@/shared/theme/metrics";
import { estimateTextWidth } from "@/shared/theme/text-width";
import { useLayout } from "@/shared/theme/use-layout";

import { useFieldRegistration } from "./field-registry";
import { FieldBox, FieldRow, MIN_FIELD_BOX_WIDTH, type FieldProps } from "./field-row";
import { FieldSlider, type SliderRange } from "./field-slider";
import { Input } from "./input";
import { NUMBER_FORMATS, type NumberUnit } from "./number-formats";
import { getParsedValue } from "./parse-number";
import { useField } from "./use-field";

/** Padding, border and the gap beside the unit. */
const BOX_INSET = 36;

/** On Android a right-aligned input captures vertical drags, so the box takes them until focus. */
const IDLE_POINTER_EVENTS = Platform.select({ android: "box-only" as const });

export interface NumberFieldProps extends FieldProps {
  readonly unit: NumberUnit;
  readonly slider?: SliderRange;
  readonly placeholder?: string;
  /** Draws a dashed outline while blank, to show that `placeholder` is used as the value. */
  readonly isProjected?: boolean;
  readonly autoFocus?: boolean;
  /** Shows the value in words only while focused, for a long column of fields. */
  readonly isCompact?: boolean;
  readonly onFocus?: () => void;
  /** Called after the user types or pastes, but not when blur regroups the digits. */
  readonly onEdit?: () => void;
}

interface NumberInputProps extends NumberFieldProps {
  readonly text: string;
  readonly error?: string;
  readonly onChangeText: (text: string) => void;
}

function getBoxStatus(
  { error, isProjected, text }: NumberInputProps,
  isFocused: boolean,
): "invalid" | "focused" | "projected" | "idle" {
  if (error !== undefined) {
    return "invalid";
  }
  if (isFocused) {
    return "focused";
  }
  return isProjected && text === "" ? "projected" : "idle";
}

function getValueInWords(
  { unit, isCompact }: NumberInputProps,
  value: number | null,
  isFocused: boolean,
): string | undefined {
  return value === null || (isCompact && !isFocused)
    ? undefined
    : NUMBER_FORMATS[unit].formatWords?.(value);
}

function getSuffix(unit: NumberUnit, value: number | null): string | undefined {
  const { suffix, singularSuffix = suffix } = NUMBER_FORMATS[unit];
  return value === 1 ? singularSuffix : suffix;
}

function measureBox({ unit, text, placeholder = "" }: NumberInputProps, fontScale: number): number {
  const { prefix = "", suffix = "" } = NUMBER_FORMATS[unit];
  const textWidth = estimateTextWidth(
    prefix + (text || placeholder) + suffix,
    FONT_SIZE.body * fontScale,
  );
  return Math.max(MIN_FIELD_BOX_WIDTH * fontScale, textWidth + BOX_INSET);
}

const UnitText = memo(function UnitText({ text }: { readonly text: string }): ReactElement {
  return (
    <Text color="$textMuted" aria-hidden>
      {text}
    </Text>
  );
});

// Memoized because any change to the errors re-renders every field of the form.
const NumberInput = memo(function NumberInput(props: NumberInputProps): ReactElement {
  const { label, hint, unit, slider, placeholder, autoFocus, text, error, onFocus, onChangeText } =
    props;
  const { prefix, inputMode, parseText, formatText } = NUMBER_FORMATS[unit];
  const { inputRef, frameRef, returnKeyProps, handleFocus } = useFieldRegistration(autoFocus);
  const { fontScale, isLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const value = getParsedValue(parseText(text));
  const suffix = getSuffix(unit, value);

  // Rewriting a focused native input moves its caret, so digits are grouped only on blur.
  function handleBlur(): void {
    setIsFocused(false);
    if (value !== null && value <= Number.MAX_SAFE_INTEGER && formatText(value) !== text) {
      onChangeText(formatText(value));
    }
  }

  return (
    <View ref={frameRef} collapsable={false}>
      <FieldRow
        label={label}
        hint={hint}
        error={error}
        valueInWords={getValueInWords(props, value, isFocused)}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={{
            width: isLargeText ? "100%" : measureBox(props, fontScale),
            maxWidth: "100%",
            pointerEvents: isFocused ? undefined : IDLE_POINTER_EVENTS,
          }}
        >
          <FieldBox status={getBoxStatus(props, isFocused)}>
            {prefix && <UnitText text={prefix} />}
            <Input
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? `In ${unit}`}
              inputMode={inputMode}
              value={text}
              placeholder={placeholder}
              onChangeText={(nextText) => {
                onChangeText(nextText);
                props.onEdit?.();
              }}
              onFocus={() => {
                setIsFocused(true);
                handleFocus();
                onFocus?.();
              }}
              onBlur={handleBlur}
              style={{
                textAlign: "right",
                fontFamily: text ? FONT_FAMILY.semibold : FONT_FAMILY.regular,
              }}
              {...returnKeyProps}
            />
            {suffix && <UnitText text={suffix} />}
          </FieldBox>
        </Pressable>
      </FieldRow>
      {slider && (
        <FieldSlider
          label={label}
          range={slider}
          value={value ?? slider.min}
          valueText={`${text} ${unit}`}
          onChange={(nextValue) => onChangeText(formatText(nextValue))}
        />
      )}
    </View>
  );
});

/** A number whose form value is the text as typed; the form's schema parses it. */
export function NumberField(props: NumberFieldProps): ReactElement {
  const { value, error, setValue } = useField<string>(props.name, props.label);
  return <NumberInput {...props} text={value} error={error} onChangeText={setValue} />;
}
