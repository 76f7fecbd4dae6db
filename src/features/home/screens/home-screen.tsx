import { useState, type ReactElement } from "react";

import { UnreadableRecordsNotice } from "@/features/accounts";
import { SavedAccountsLink } from "@/features/household";
import { HomeTaxHero } from "@/features/income-tax";
import { ProfileSwitcher } from "@/features/profiles";
import { TabScreen } from "@/shared/components/tab-screen";

import { CatalogueGrid } from "../components/catalogue-grid";
import { SearchField } from "../components/search-field";
import { SearchResults } from "../components/search-results";

export function HomeScreen(): ReactElement {
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";

  return (
    <TabScreen title="Lakhwise" trailing={<ProfileSwitcher />}>
      {!isSearching && (
        <>
          <UnreadableRecordsNotice />
          <HomeTaxHero />
          <SavedAccountsLink />
        </>
      )}
      <SearchField query={query} onChangeQuery={setQuery} />
      {isSearching ? (
        <SearchResults query={query} onClear={() => setQuery("")} />
      ) : (
        <CatalogueGrid />
      )}
    </TabScreen>
  );
}
