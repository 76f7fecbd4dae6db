import type { CalculatorType } from "@/domain/calculator-type";

import { CALCULATORS } from "./calculators";
import { CALCULATOR_GROUPS } from "./groups";

/** Words that people add to any search ("SIP calculator", "section 80C"). */
const GENERIC_WORDS = ["calculators", "section"];

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/[.'’]/g, "")
    .split(/[\s,&/()-]+/)
    .filter(Boolean);
}

/** Whether each word of `query` starts some word of `text`. */
export function matchesQuery(text: string, query: string): boolean {
  const queryWords = splitWords(query);
  const words = [...splitWords(text), ...(queryWords.length > 1 ? GENERIC_WORDS : [])];
  const startsSomeWord = (prefix: string): boolean => words.some((word) => word.startsWith(prefix));
  return queryWords.every(startsSomeWord) || startsSomeWord(queryWords.join(""));
}

/** Matches by name come first, then matches by description or keyword, each in catalogue order. */
export function searchCalculators(query: string): CalculatorType[] {
  const types = CALCULATOR_GROUPS.flatMap((group) => group.types);
  const nameMatches = types.filter((type) =>
    matchesQuery(`${CALCULATORS[type].shortName} ${CALCULATORS[type].name}`, query),
  );
  const allMatches = types.filter((type) => {
    const { shortName, name, description, keywords } = CALCULATORS[type];
    return matchesQuery(`${shortName} ${name} ${description} ${keywords}`, query);
  });
  return [...new Set([...nameMatches, ...allMatches])];
}
