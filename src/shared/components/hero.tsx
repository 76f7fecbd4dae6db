import type { ReactElement, ReactNode } from "react";

import type { Figure } from "@/shared/format/figure";
import { SPACE } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

import { FittedText } from "./fitted-text";
import { Column, Divider, SpreadRow } from "./stack";
import { Text } from "./text";

const HERO_PADDING = SPACE[5];

interface HeroProps extends Figure {
  /** Shown opposite the label: a `Badge` with tone `hero`, or a link. */
  readonly trailing?: ReactNode;
  readonly caption?: string;
  readonly stats?: readonly Figure[];
  readonly children?: ReactNode;
}

export function Hero({
  label,
  value,
  trailing,
  caption,
  stats,
  children,
}: HeroProps): ReactElement {
  const innerWidth = useLayout().contentWidth - 2 * HERO_PADDING;
  return (
    <Column backgroundColor="$hero" borderRadius="$panel" padding={HERO_PADDING} gap="$3">
      <Column gap="$2">
        <SpreadRow flexWrap="wrap-reverse">
          <Text variant="small" color="$onHeroMuted" flexShrink={1}>
            {label}
          </Text>
          {trailing}
        </SpreadRow>
        <Column gap="$half">
          <FittedText size="display" color="onHero" maxWidth={innerWidth}>
            {value}
          </FittedText>
          {caption !== undefined && (
            <Text variant="small" color="$onHeroMuted">
              {caption}
            </Text>
          )}
        </Column>
      </Column>
      {stats && (
        <>
          <Divider backgroundColor="$heroSubtle" />
          <SpreadRow alignItems="flex-start" rowGap="$3">
            {stats.map((stat) => (
              <Column key={stat.label} gap="$half" maxWidth="100%">
                <Text variant="caption" color="$onHeroMuted">
                  {stat.label}
                </Text>
                <FittedText size="body" weight="semibold" color="onHero" maxWidth={innerWidth}>
                  {stat.value}
                </FittedText>
              </Column>
            ))}
          </SpreadRow>
        </>
      )}
      {children}
    </Column>
  );
}
