import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { TamaguiProvider } from "@tamagui/core";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { tamaguiConfig } from "@/shared/theme/tamagui-config";

import { DatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const BOUNDARY_TIMES = [
  { time: "00:00", instant: new Date(2027, 2, 15, 0, 0) },
  { time: "23:59", instant: new Date(2027, 2, 15, 23, 59) },
];

const onSelect = jest.fn();
const onCancel = jest.fn();

function ThemedPicker({ themeName = "light", ...props }) {
  return (
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
        <DatePicker
          title="Start date"
          value="2027-01-09"
          minimumDate="2026-04-01"
          maximumDate="2027-03-31"
          onSelect={onSelect}
          onCancel={onCancel}
          {...props}
        />
      </TamaguiProvider>
    </SafeAreaProvider>
  );
}

/** Returns the options that the native picker receives. */
async function renderPicker(props) {
  render(<ThemedPicker {...props} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  const nativePicker = Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it("passes the value and its bounds as local dates", async () => {
  expect(await renderPicker()).toMatchObject({
    value: new Date(2027, 0, 9, 12),
    minimumDate: new Date(2026, 3, 1, 12),
    maximumDate: new Date(2027, 2, 31, 12),
  });
});

it.each([
  { value: "2020-01-01", expected: new Date(2026, 3, 1, 12) },
  { value: "2030-01-01", expected: new Date(2027, 2, 31, 12) },
])("clamps value=$value to the nearest bound", async ({ value, expected }) => {
  const options = await renderPicker({ value });

  expect(options.value).toEqual(expected);
});

if (Platform.OS === "android") {
  it.each(BOUNDARY_TIMES)("selects the local date at $time", async ({ instant }) => {
    const options = await renderPicker();

    options.onValueChange({}, instant);

    expect(onSelect.mock.calls).toEqual([["2027-03-15"]]);
  });

  it.each(["onDismiss", "onError"])("calls onCancel on the dialog's %s", async (eventName) => {
    const options = await renderPicker();

    options[eventName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it("does not reopen the dialog when its callbacks change", async () => {
    await renderPicker();

    screen.rerender(<ThemedPicker onSelect={jest.fn()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("dismisses the dialog on unmount", async () => {
    await renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
}

if (Platform.OS === "ios") {
  it.each(BOUNDARY_TIMES)("selects the local date at $time on Done", async ({ instant }) => {
    const options = await renderPicker();
    act(() => options.onValueChange({}, instant));

    await userEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onSelect.mock.calls).toEqual([["2027-03-15"]]);
  });

  it("discards the selection when the sheet closes", async () => {
    const options = await renderPicker();
    act(() => options.onValueChange({}, new Date(2027, 2, 15)));

    await userEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });

  it.each([
    { themeName: "light", accentColor: "#076F93" },
    { themeName: "dark", accentColor: "#52CFF5" },
  ])("follows the $themeName theme", async ({ themeName, accentColor }) => {
    expect(await renderPicker({ themeName })).toMatchObject({
      themeVariant: themeName,
      accentColor,
    });
  });
}
