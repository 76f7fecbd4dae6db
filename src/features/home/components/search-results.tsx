import type { ReactElement } from "react";

import { ListCard } from "@/shared/components/card";
import { EmptyState } from "@/shared/components/empty-state";
import { IconTile } from "@/shared/components/icon-tile";
import { ListRow } from "@/shared/components/list-row";

import { useEntryOpener } from "../hooks/use-entry-opener";
import { searchCatalogue } from "../search-catalogue";

interface SearchResultsProps {
  readonly query: string;
  readonly onClear: () => void;
}

export function SearchResults({ query, onClear }: SearchResultsProps): ReactElement {
  const openEntry = useEntryOpener();
  const entries = searchCatalogue(query);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No calculator matches"
        message="Try a word like “loan”, “pension” or “80C”."
        action={{ label: "Show all calculators", onPress: onClear }}
      />
    );
  }
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.target}
          title={entry.name}
          subtitle={entry.description}
          leading={<IconTile icon={entry.icon} tone={entry.tone} />}
          onPress={() => openEntry(entry)}
        />
      ))}
    </ListCard>
  );
}
