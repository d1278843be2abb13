const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’]/g;
const NON_ASCII = /[^ -~]/g;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' };

/** Returns `text` in lower case, without accents or apostrophes, for comparing with a query. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '');
  // Most text is ASCII, and `normalize` is the slowest step.
  if (lowerCaseText.search(NON_ASCII) === -1) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(NON_ASCII, (character) => BASE_LETTERS[character] ?? character);
}

/** Returns the normalized words of `query`. A text matches when it contains all of them. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
}

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

const MAX_LEADING_WORD_COUNT = 5;

/** Splits `text` into words, marking those that hold a term of `query`. */
export function markMatches(text: string, query: string): TextSpan[] {
  const terms = splitSearchTerms(query);
  return (text.match(/\S+\s*/g) ?? []).map((word) => ({
    text: word,
    isMatch: terms.some((term) => normalizeSearchText(word).includes(term)),
  }));
}

/** Joins each run of matching words, and each run of other words, into one span. */
export function mergeSpans(spans: readonly TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of spans) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan?.isMatch === span.isMatch) lastSpan.text += span.text;
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** Starts a few words before the first match, which then stays visible in a truncated text. */
export function buildExcerpt(text: string, query: string): string {
  const spans = markMatches(text, query);
  const startIndex = spans.findIndex((span) => span.isMatch) - MAX_LEADING_WORD_COUNT;
  if (startIndex <= 0) return text;
  const words = spans.slice(startIndex).map((span) => span.text);
  return `… ${words.join('')}`;
}
