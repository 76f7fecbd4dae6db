import { memo, useState, type ReactElement, type ReactNode } from "react";

import { Icon, type IconName } from "@/shared/components/icon";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";
import { Column } from "@/shared/components/stack";
import { CARD_PADDING } from "@/shared/theme/metrics";
import type { Tone } from "@/shared/theme/tones";

import { useFirstError } from "./form-errors";

interface FoldedSectionProps {
  readonly title: string;
  /** What the section holds now, or what it is for while it is blank. */
  readonly summary: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  /** Paths of the fields inside. While folded, their first error shows on the row. */
  readonly fieldNames: readonly string[];
  readonly children: ReactNode;
}

// Memoized because validating the form re-renders every error subscriber on each keystroke.
const Disclosure = memo(function Disclosure({
  title,
  summary,
  icon,
  tone,
  error,
  children,
}: FoldedSectionProps & { readonly error?: string }): ReactElement {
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
});

/** Optional fields behind a summary row. Place it in a `ListCard`. */
export function FoldedSection(props: FoldedSectionProps): ReactElement {
  return <Disclosure {...props} error={useFirstError(props.fieldNames)?.message} />;
}
