import { fireEvent, screen } from "@testing-library/react-native";

import { renderThemed } from "@test/render-themed";

import { BarChart } from "./bar-chart";
import { listTicks } from "./bar-geometry";

it("shows the values of a tapped bar", async () => {
  const bars = [
    { axisLabel: "1", title: "Year 1", values: [1000] },
    { axisLabel: "2", title: "Year 2", values: [2500] },
  ];
  await renderThemed(
    <BarChart
      series={[{ label: "Gains", color: "chartGain" }]}
      bars={bars}
      summary="Gains by year"
    />,
  );
  const chart = screen.getByRole("img", { name: "Gains by year" });

  fireEvent(chart, "pressIn", { nativeEvent: { locationX: 400 } });
  fireEvent.press(chart);

  expect(screen.getByText("Gains ₹2,500")).toBeOnTheScreen();
});

it.each([
  [150_800, [0, 50_000, 100_000, 150_000]],
  [1, [0, 1]],
])("lists round ticks up to %d", (maxValue, expected) => {
  expect(listTicks(maxValue)).toEqual(expected);
});
