const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’]/g;
const NON_ASCII = /[^ -~]/g;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' };

/** Returns `text` in lower case, without accents or apostrophes, for comparing with a query. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(NON_ASCII, (character) => BASE_LETTERS[character] ?? character);
}

/** Returns the normalized words of `query`. A text matches when it contains all of them. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}
