import type { ReactElement, ReactNode } from "react";

import { Column, Divider } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";

import { Footnote } from "../footnote";

interface FieldGroupProps {
  readonly title: string;
  readonly note?: string;
  readonly children: ReactNode;
}

/** Related fields under a small heading, inside a collapsed section. */
export function FieldGroup({ title, note, children }: FieldGroupProps): ReactElement {
  return (
    <>
      <Divider />
      <Column>
        <Text variant="small" weight="semibold" role="heading" aria-level={3}>
          {title}
        </Text>
        {note !== undefined && <Footnote>{note}</Footnote>}
      </Column>
      {children}
    </>
  );
}
