import { useState, type ReactElement, type ReactNode } from "react";

import { Icon, type IconName } from "@/shared/components/icon";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Column } from "@/shared/components/stack";
import { CARD_PADDING } from "@/shared/theme/metrics";
import type { Tone } from "@/shared/theme/tones";

import { useFirstError } from "./form-errors";

interface CollapsibleSectionProps {
  readonly title: string;
  /** What the section holds now, or what it is for while it is blank. */
  readonly summary: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Paths of the fields inside. While collapsed, their first error shows on the row. */
  readonly fieldNames: readonly string[];
  readonly children: ReactNode;
}

/** Optional fields behind a summary row. Place it in a `ListCard`. */
export function CollapsibleSection({
  title,
  summary,
  icon,
  tone,
  fieldNames,
  children,
}: CollapsibleSectionProps): ReactElement {
  const error = useFirstError(fieldNames)?.message;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={summary}
        error={isExpanded ? undefined : error}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={22} />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="$3" padding={CARD_PADDING} paddingTop="$1">
          {children}
        </Column>
      )}
    </>
  );
}
