import { buildScheduleFile, buildSummaryFile } from "./shared-files";

const DESCRIPTION = {
  title: "Bank FD",
  inputs: [
    { label: "Deposit", value: "₹1,00,000" },
    { label: "Interest rate", value: "8%" },
  ],
  figures: [{ label: "Maturity amount", value: "₹1,48,595" }],
};

it("lays out the summary as plain text", () => {
  expect(buildSummaryFile(DESCRIPTION, "2027-01-09").content).toBe(`Bank FD
Calculated with Lakhwise on 9 Jan 2027

WHAT YOU ENTERED
Deposit: ₹1,00,000
Interest rate: 8%

RESULT
Maturity amount: ₹1,48,595

Results are estimates and are not guaranteed to be accurate. Please take professional advice.
`);
});

it.each([
  ["FD 7.5% #2 (2026/27)", "Lakhwise-FD-7-5-2-2026-27.txt"],
  ["../..", "Lakhwise.txt"],
  ["बेटी की पढ़ाई", "Lakhwise-बेटी-की-पढ़ाई.txt"],
])("derives a safe file name from title=%j", (title, expectedFileName) => {
  expect(buildSummaryFile({ ...DESCRIPTION, title }, "2027-01-09").fileName).toBe(expectedFileName);
});

it("builds the schedule as a CSV file", () => {
  expect(buildScheduleFile("Flat", "Month,EMI")).toEqual({
    fileName: "Lakhwise-Flat-schedule.csv",
    mimeType: "text/csv",
    content: "Month,EMI",
  });
});
