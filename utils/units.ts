import UNIT_SPELLINGS from '@/constants/unitSpellings.json';

function getSpellingKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*(per\s|\/)/, '')
    .replace(/[\s.^-]/g, '');
}

const UNITS_BY_SPELLING_KEY = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [getSpellingKey(spelling), unit] as const),
  ),
);

/** Returns "sq ft" for "SF", "Sq. Ft." or "per square foot", and any other unit in lower case. */
export function normalizeUnit(text: string): string {
  return (
    UNITS_BY_SPELLING_KEY.get(getSpellingKey(text)) ??
    text.trim().replace(/\s+/g, ' ').toLowerCase()
  );
}
