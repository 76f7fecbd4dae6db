import { styled } from "@tamagui/core";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";

import { BORDER_WIDTH, CARD_PADDING } from "@/shared/theme/metrics";

import { Column, Divider, SpreadRow } from "./stack";
import { Text } from "./text";

const CardFrame = styled(Column, {
  backgroundColor: "$surface",
  borderColor: "$border",
  borderWidth: BORDER_WIDTH,
  borderRadius: "$card",
});

interface CardProps {
  readonly title?: string;
  /** Shown opposite the title: a badge, a legend or a link. */
  readonly trailing?: ReactNode;
  readonly children: ReactNode;
}

function CardHeader({ title, trailing }: Omit<CardProps, "children">): ReactElement {
  return (
    <SpreadRow>
      <Text variant="heading" role="heading" aria-level={2} flexShrink={1}>
        {title}
      </Text>
      {trailing}
    </SpreadRow>
  );
}

export function Card({ title, trailing, children }: CardProps): ReactElement {
  return (
    <CardFrame padding={CARD_PADDING} gap="$3">
      {title !== undefined && <CardHeader title={title} trailing={trailing} />}
      {children}
    </CardFrame>
  );
}

/** Edge-to-edge rows with a divider between each pair. */
export function ListCard({ title, trailing, children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <CardFrame overflow="hidden">
      {title !== undefined && (
        <Column paddingHorizontal={CARD_PADDING} paddingVertical="$3">
          <CardHeader title={title} trailing={trailing} />
        </Column>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || title !== undefined) && <Divider />}
          {row}
        </Fragment>
      ))}
    </CardFrame>
  );
}
