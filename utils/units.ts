import UNIT_SPELLINGS from '@/constants/unitSpellings.json';

function getSpellingKey(text: string): string {
  return text.normalize('NFKC').replace(/[ .^-]/g, '');
}

const UNITS_BY_SPELLING_KEY = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [getSpellingKey(spelling), unit] as const),
  ),
);

/** Returns "sq ft" for "SF", "Sq. Ft." or "per square foot", and any other unit in lower case. */
export function normalizeUnit(text: string): string {
  const unit = text
    .trim()
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .replace(/^(per |\/ ?)/, '');
  return UNITS_BY_SPELLING_KEY.get(getSpellingKey(unit)) ?? unit;
}
