import { calculateLoan } from "./calculate-loan";
import { buildScheduleCsv } from "./schedule-csv";

describe("buildScheduleCsv", () => {
  it("writes a header and one line for each month", () => {
    const input = {
      principal: 3000,
      annualRate: 12,
      tenureMonths: 3,
      startMonth: "2026-12",
      prepayments: [{ month: 1, amount: 1500, mode: "REDUCE_TENURE", frequency: "ONE_TIME" }],
      rateChanges: [],
    };

    expect(buildScheduleCsv(input, calculateLoan(input).result)).toBe(
      "No.,Month,Opening balance,EMI,Principal,Interest,Prepayment,Closing balance\r\n" +
        "1,2026-12,3000.00,1020.07,990.07,30.00,1500.00,509.93\r\n" +
        "2,2027-01,509.93,515.03,509.93,5.10,0.00,0.00\r\n",
    );
  });
});
