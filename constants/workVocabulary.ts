/** The words that rate matching knows. All are lower case, and nouns are singular. */

export const ACTION_WORDS = {
  install: ['install', 'installation', 'installed', 'add', 'hang', 'lay', 'mount', 'set'],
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
  ['gallon', 'gal'],
  ['one', '1'],
  ['outdoor', 'exterior'],
  ['receptacle', 'outlet'],
  ['sheetrock', 'drywall'],
  ['three', '3'],
  ['two', '2'],
]);

/** Word pairs that are read as one word: a garage door is not a kind of door to a rate card. */
export const COMPOUND_WORDS: ReadonlyMap<string, string> = new Map([
  ...[
    '2 coat',
    'bay window',
    'cabinet door',
    'ceiling fan',
    'exterior shower',
    'garage door',
    'handheld shower',
    'laundry tub',
    'luxury vinyl',
    'medicine cabinet',
    'patio door',
    'pocket door',
    'retaining wall',
    'screen door',
    'shower door',
    'storm door',
    'water heater',
  ].map((pair) => [pair, pair] as const),
  // "Light" is no paint word by itself, as it also names a fixture.
  ...['blue', 'brown', 'gray', 'green', 'grey'].map((color) => [`light ${color}`, color] as const),
  ['back house', 'exterior'],
  ['front house', 'exterior'],
  ['garbage disposal', 'disposal'],
  ['luxury vinyl plank', 'lvp'],
  ['rip out', 'tearout'],
  ['side house', 'exterior'],
  ['tear off', 'tearout'],
  ['tear out', 'tearout'],
  ['vinyl plank', 'lvp'],
]);

export const IGNORED_WORDS: ReadonlySet<string> = new Set([
  'a',
  'all',
  'an',
  'basic',
  'each',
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

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Words that leave the price of any work the same. */
export const NEUTRAL_WORDS = createWordSet(
  'be decided fixture ft lin or selection sq tbd unit work',
);

/** Colors and sheens, which leave the price of painting the same. */
export const PAINT_WORDS = createWordSet(`
  almond beige black blue bright brown charcoal color cream dark eggshell flat gloss gray green
  greige grey ivory matte navy off pale pink red sage satin semi tan taupe teal warm white yellow
`);

/** Reasons for the work, which leave its price the same in every trade but painting. */
export const CONDITION_WORDS = createWordSet(`
  bad bent broken chipped clogged corroded cracked damaged dead dripping failed fogged foggy leaking
  leaky loose rotted rotten rusted rusty squeaky sticking swollen torn warped wobbly worn
`);

/** What a rate or an item means unless it says otherwise. */
export const DEFAULT_WORDS: ReadonlySet<string> = new Set(['2 coat', 'interior']);

/** A rate that names no room covers work in any of these. */
export const ROOM_WORDS = createWordSet(`
  bathroom bedroom den dining family guest hall hallway kitchen living master office powder
  primary room
`);

export const EXTERIOR_AREA_WORDS = createWordSet(
  'backyard balcony deck driveway exterior outside patio porch roof yard',
);

/** A rate that names only these objects is for interior work. */
export const INTERIOR_NOUNS = createWordSet('ceiling door faucet floor light outlet trim wall');

/** Replacing one of these objects is other work than installing it. */
export const REPLACEMENT_SENSITIVE_NOUNS = createWordSet(`
  carpet circuit deck decking driveway drywall fence floor hardwood laminate lvp outlet roof
  roofing shingle siding switch tile
`);
