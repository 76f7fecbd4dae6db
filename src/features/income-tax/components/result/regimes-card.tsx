import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { Card } from "@/shared/components/card";
import { LinkButton } from "@/shared/components/link-button";
import { Row } from "@/shared/components/stack";
import { Table } from "@/shared/components/table/table";
import type { TableRow } from "@/shared/components/table/table-layout";
import { formatRupees } from "@/shared/format/numbers";

import type { TaxResultProps } from "./tax-result-props";

const COLUMNS = ["", "New", "Old"];

const LINES = [
  { key: "taxableIncome", label: "Taxable income" },
  { key: "slabTax", label: "Slab tax" },
  { key: "gainsTax", label: "Tax on gains" },
  { key: "rebate", label: "Rebate" },
  { key: "surcharge", label: "Surcharge" },
  { key: "cess", label: "Cess" },
  { key: "totalTax", label: "Total tax" },
  { key: "monthlyAverage", label: "Monthly average" },
] as const;

export function RegimesCard({ input, plan: { tax } }: TaxResultProps): ReactElement {
  const navigation = useStackNavigation();
  const lines = LINES.filter(({ key }) => key !== "gainsTax" || tax.income.totalGains > 0);
  const rows = lines.map(({ key, label }): TableRow => ({
    cells: [label, formatRupees(tax.new[key]), formatRupees(tax.old[key])],
    emphasis: key === "totalTax" ? "total" : undefined,
  }));
  return (
    <Card title="Both regimes">
      <Table
        columns={COLUMNS}
        rows={rows}
        highlightedColumnIndex={tax.cheaperRegime === "new" ? 1 : 2}
      />
      <Row>
        <LinkButton
          label="See how it adds up"
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate("TaxBreakdown", { input })}
        />
      </Row>
    </Card>
  );
}
