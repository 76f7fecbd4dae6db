import { screen } from "@testing-library/react-native";

import { renderThemed } from "@test/render-themed";
import { pressButton, selectOption } from "@test/user-actions";

import { MonthSheet } from "./month-sheet";

function renderMonthSheet(props) {
  return renderThemed(
    <MonthSheet
      title="First EMI"
      value="2026-06"
      minimumMonth="2026-04"
      maximumMonth="2030-03"
      {...props}
    />,
  );
}

it("selects a month of the next year", async () => {
  const onSelect = jest.fn();
  const user = await renderMonthSheet({ onSelect });

  await pressButton(user, "Next year");
  await selectOption(user, "Feb");

  expect(onSelect).toHaveBeenCalledWith("2027-02");
});

it("disables months before minimumMonth", async () => {
  await renderMonthSheet();

  expect(screen.getByRole("radio", { name: "Mar" })).toBeDisabled();
});

it("stops a five-year jump at the year of maximumMonth", async () => {
  const user = await renderMonthSheet();

  await pressButton(user, "5 years later");

  expect(screen.getByText("2030")).toBeOnTheScreen();
});
