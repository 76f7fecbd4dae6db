import { screen } from "@testing-library/react-native";

import { renderThemed } from "@test/render-themed";
import { pressButton } from "@test/user-actions";

import { Table } from "./table";

const COLUMNS = ["Year", "Balance"];
const TEN_ROWS = Array.from({ length: 10 }, (_, index) => ({ cells: [String(index + 1), "₹100"] }));

it("collapses a long table to three rows", async () => {
  await renderThemed(<Table columns={COLUMNS} rows={TEN_ROWS} preview={{ rowNoun: "years" }} />);

  expect(screen.getAllByText("₹100")).toHaveLength(3);
});

it("expands to every row", async () => {
  const user = await renderThemed(
    <Table columns={COLUMNS} rows={TEN_ROWS} preview={{ rowNoun: "years" }} />,
  );

  await pressButton(user, "Show all 10 years");

  expect(screen.getAllByText("₹100")).toHaveLength(10);
});

it("expands a row to its detail rows", async () => {
  const row = { cells: ["2026-27", "₹100"], getDetailRows: () => [{ cells: ["Apr", "₹40"] }] };
  const user = await renderThemed(<Table columns={COLUMNS} rows={[row]} />);

  await pressButton(user, /2026-27/);

  expect(screen.getByText("₹40")).toBeOnTheScreen();
});

it("titles each stacked row when the columns do not fit", async () => {
  const amounts = Array(5).fill("₹10,00,00,00,000");
  await renderThemed(
    <Table columns={["Year", "A", "B", "C", "D", "E"]} rows={[{ cells: ["1", ...amounts] }]} />,
  );

  expect(screen.getByText("Year 1")).toBeOnTheScreen();
});
