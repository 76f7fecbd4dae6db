import { Fragment, type ReactElement } from "react";

import { Column, Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";

import type { LabelledValues } from "../guides/guide";

export function ValueRows({ rows }: { readonly rows: LabelledValues }): ReactElement {
  return (
    <Column gap="$2">
      {Object.entries(rows).map(([label, value]) => (
        <Fragment key={label}>
          <Divider />
          <ValueRow label={label} value={value} />
        </Fragment>
      ))}
    </Column>
  );
}
