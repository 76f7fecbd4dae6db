import { CATALOGUE_SECTIONS, type CatalogueEntry } from "./catalogue-entries";

/** Words that people add to any search: "SIP calculator", "section 80C". */
const GENERIC_WORDS = ["calculators", "section"];

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[.'’]/g, "")
    .split(/[\s,&/()-]+/)
    .filter(Boolean);
}

/** Whether each word of `query`, or the whole of it joined ("80 C"), starts a word of `text`. */
function matchesQuery(text: string, query: string): boolean {
  const queryWords = splitWords(query);
  const words = [...splitWords(text), ...(queryWords.length > 1 ? GENERIC_WORDS : [])];
  const startsSomeWord = (prefix: string): boolean => words.some((word) => word.startsWith(prefix));
  return queryWords.every(startsSomeWord) || startsSomeWord(queryWords.join(""));
}

/** Matches by name come first, then matches by description or keyword, each in catalogue order. */
export function searchCatalogue(query: string): CatalogueEntry[] {
  const entries = CATALOGUE_SECTIONS.flatMap((section) => section.entries);
  const nameMatches = entries.filter(({ shortName, name }) =>
    matchesQuery(`${shortName} ${name}`, query),
  );
  const allMatches = entries.filter(({ shortName, name, description, keywords }) =>
    matchesQuery(`${shortName} ${name} ${description} ${keywords}`, query),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}
