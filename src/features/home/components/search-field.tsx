import { useState, type ReactElement } from "react";

import { Icon } from "@/shared/components/icon";
import { IconButton } from "@/shared/components/icon-button";
import { Row } from "@/shared/components/stack";
import { Input } from "@/shared/forms/input";
import { BORDER_WIDTH, TOUCH_TARGET } from "@/shared/theme/metrics";

interface SearchFieldProps {
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      minHeight={TOUCH_TARGET + 2 * BORDER_WIDTH}
      gap="$2"
      paddingLeft="$4"
      paddingRight="$1"
      borderRadius="$pill"
      borderWidth={BORDER_WIDTH}
      borderColor={isFocused ? "$primary" : "$border"}
      backgroundColor="$surface"
    >
      <Icon name="magnify" />
      <Input
        aria-label="Search calculators"
        placeholder="Search calculators"
        value={query}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {query !== "" && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeQuery("")} />
      )}
    </Row>
  );
}
