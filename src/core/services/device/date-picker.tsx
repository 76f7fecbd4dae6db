import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useThemeName } from "@tamagui/core";
import dayjs from "dayjs";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import { getLocalDate, type IsoDate } from "@/domain/calendar/dates";
import { Button } from "@/shared/components/button";
import { Sheet } from "@/shared/components/sheet";
import type { DatePickerProps } from "@/shared/forms/date-picker-context";
import { useColors } from "@/shared/theme/use-colors";

/** Both pickers use the device's time zone. No daylight saving shift moves noon to another day. */
function getLocalNoon(date: IsoDate): Date {
  return dayjs(date).hour(12).toDate();
}

function clampDate(date: IsoDate, minimumDate: IsoDate, maximumDate: IsoDate): IsoDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

function AndroidDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): null {
  // Opening the dialog again resets its selection, so a new callback must not rerun the effect.
  const handleSelect = useEffectEvent(onSelect);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: getLocalNoon(value),
      minimumDate: getLocalNoon(minimumDate),
      maximumDate: getLocalNoon(maximumDate),
      onValueChange: (_event, date) => handleSelect(getLocalDate(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss("date");
    };
  }, [value, minimumDate, maximumDate]);

  return null;
}

function IosDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const themeName = useThemeName();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" fillsRow onPress={() => onSelect(selectedDate)} />}
    >
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display="inline"
        value={getLocalNoon(selectedDate)}
        minimumDate={getLocalNoon(minimumDate)}
        maximumDate={getLocalNoon(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(getLocalDate(date))}
        themeVariant={themeName === "dark" ? "dark" : "light"}
        accentColor={colors.primary}
        style={styles.calendar}
      />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const PlatformDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;
  // iOS displays an out-of-range `value` as the nearest bound, without emitting a change event.
  const value = clampDate(props.value, props.minimumDate, props.maximumDate);
  return <PlatformDatePicker {...props} value={value} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
