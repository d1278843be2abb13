/** The words that rate matching knows. All are lower case, and nouns are singular. */

export const ACTION_WORDS = {
  install: ['install', 'installation', 'installed', 'add', 'hang', 'lay', 'mount', 'set', 'supply'],
  replace: ['replace', 'replacement', 'swap'],
  remove: ['remove', 'removal', 'demo', 'demolish', 'demolition', 'tearout'],
  repair: ['repair', 'fix', 'patch'],
  paint: ['paint', 'painting', 'repaint'],
  move: ['move', 'relocate'],
} as const;

export type WorkAction = keyof typeof ACTION_WORDS;

/** The action of a name that has no verb, by trade key. Other trades install. */
export const IMPLIED_ACTIONS: ReadonlyMap<string, WorkAction> = new Map([
  ['painting', 'paint'],
  ['demolition', 'remove'],
]);

export const TRADE_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['cabinetry', 'cabinets'],
  ['demo', 'demolition'],
  ['electric', 'electrical'],
  ['floors', 'flooring'],
  ['paint', 'painting'],
  ['tiling', 'tile'],
]);

export const WORD_SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['bath', 'bathroom'],
  ['bathtub', 'tub'],
  ['counter', 'countertop'],
  ['disposer', 'disposal'],
  ['flooring', 'floor'],
  ['outdoor', 'exterior'],
  ['receptacle', 'outlet'],
  ['sheetrock', 'drywall'],
]);

/** Word pairs that are read as one word: a garage door is not a kind of door to a rate card. */
export const COMPOUND_WORDS: ReadonlyMap<string, string> = new Map([
  ...[
    'bay window',
    'cabinet door',
    'ceiling fan',
    'exterior shower',
    'garage door',
    'handheld shower',
    'laundry tub',
    'medicine cabinet',
    'patio door',
    'pocket door',
    'retaining wall',
    'screen door',
    'shower door',
    'storm door',
    'water heater',
  ].map((pair) => [pair, pair] as const),
  ['rip out', 'tearout'],
  ['tear off', 'tearout'],
  ['tear out', 'tearout'],
  ['vinyl plank', 'lvp'],
]);

export const IGNORED_WORDS: ReadonlySet<string> = new Set([
  'a',
  'all',
  'an',
  'basic',
  'existing',
  'labor',
  'new',
  'of',
  'old',
  'standard',
  'the',
]);

/** Words that end the object of a name. What follows them is detail. */
export const DETAIL_MARKERS: ReadonlySet<string> = new Set([
  ',',
  '(',
  'above',
  'along',
  'around',
  'at',
  'behind',
  'by',
  'for',
  'from',
  'in',
  'near',
  'on',
  'over',
  'per',
  'throughout',
  'to',
  'under',
  'with',
]);

/** Nouns that follow the object without changing it, as in "tile floor" and "light fixture". */
export const GENERIC_NOUNS: ReadonlySet<string> = new Set(['fixture', 'floor', 'unit', 'work']);

/** A rate that names one of these fits only an item that is there. */
export const LOCATION_WORDS: ReadonlySet<string> = new Set([
  'attic',
  'basement',
  'bathroom',
  'exterior',
  'garage',
  'interior',
  'kitchen',
  'laundry',
]);
