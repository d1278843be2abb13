import {
  ACTION_WORDS,
  COMPOUND_WORDS,
  DETAIL_MARKERS,
  GENERIC_NOUNS,
  IGNORED_WORDS,
  PAINT_WORDS,
  WORD_SYNONYMS,
  type WorkAction,
} from '@/constants/workVocabulary';

/** The parts of a rate's name or an item's description. */
export interface WorkName {
  /** The known verbs' actions, such as "paint,repair". Empty when there is none. */
  actionKey: string;
  /** Equal for compatible actions: replacing counts as installing. */
  actionFamilyKey: string;
  /** True for the verb "add", which installs an object where there was none. */
  isAddition: boolean;
  /** The new object's head noun: "shower" for "Replace tub with shower". */
  replacementNoun: string | undefined;
  /** The head noun of each object: "seat" for "Replace toilet seat". */
  headNouns: readonly string[];
  /** The words of the objects, without the detail that follows them. */
  objectWords: readonly string[];
  /** The words of the objects and the detail. */
  words: readonly string[];
}

const TOKEN_PATTERN = /\d+(?:[./]\d+)?|[\p{L}¼-¾]+|[,(&/+]/gu;
const INCH_MARK_PATTERN = /(\d)["″”]/g;
const CONJUNCTIONS: ReadonlySet<string> = new Set(['and', '&', '/', '+']);

const COMPOUND_ENDINGS = new Set([...COMPOUND_WORDS.keys()].map((pair) => pair.split(' ').at(-1)));

const ACTIONS_BY_WORD = new Map(
  Object.entries(ACTION_WORDS).flatMap(([action, words]) =>
    words.map((word): [string, WorkAction] => [word, action as WorkAction]),
  ),
);

function getSingular(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(tch|nch|rch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

export function splitWords(text: string): string[] {
  const words: string[] = [];
  const normalizedText = text.toLowerCase().replace(INCH_MARK_PATTERN, '$1 inch ');
  for (const token of normalizedText.match(TOKEN_PATTERN) ?? []) {
    const singular = getSingular(token);
    const word = WORD_SYNONYMS.get(singular) ?? singular;
    const compound = COMPOUND_ENDINGS.has(word) && COMPOUND_WORDS.get(`${words.at(-1)} ${word}`);
    if (compound) words[words.length - 1] = compound;
    else if (!IGNORED_WORDS.has(word)) words.push(word);
  }
  return words;
}

/** Takes the verbs that start the name, or else any verb in it, as in "Toilet installation". */
function extractActions(tokens: readonly string[]): [WorkAction[], string[]] {
  const objectIndex = tokens.findIndex(
    (token) => !ACTIONS_BY_WORD.has(token) && !CONJUNCTIONS.has(token),
  );
  const endIndex = objectIndex > 0 ? objectIndex : tokens.length;
  const actions = new Set<WorkAction>();
  const otherTokens = tokens.filter((token, index) => {
    const action = index < endIndex ? ACTIONS_BY_WORD.get(token) : undefined;
    if (action) actions.add(action);
    return !action;
  });
  // "Remove and replace" and "remove and install" both mean replace.
  if (actions.has('remove') && (actions.has('install') || actions.has('replace'))) {
    actions.delete('remove');
    actions.delete('install');
    actions.add('replace');
  }
  return [[...actions].sort(), otherTokens];
}

/** False for the last word of "light fixture" or "ceiling white". */
function canBeHeadNoun(word: string): boolean {
  return !GENERIC_NOUNS.has(word) && !PAINT_WORDS.has(word);
}

export function parseWorkName(text: string): WorkName {
  const allTokens = splitWords(text);
  const [actions, tokens] = extractActions(allTokens);
  const actionKey = actions.join();
  const actionFamilyKey = actionKey.replace('replace', 'install');
  const headNouns: string[] = [];
  const objectWords: string[] = [];
  let isNewObject = true;
  for (const token of tokens) {
    // "Replace tub with shower" and "Install sink with faucet" name two objects.
    if (CONJUNCTIONS.has(token) || (token === 'with' && actionFamilyKey === 'install')) {
      isNewObject = true;
    } else if (DETAIL_MARKERS.has(token)) {
      if (objectWords.length > 0) break;
    } else {
      objectWords.push(token);
      if (isNewObject) headNouns.push(token);
      else if (canBeHeadNoun(token)) headNouns[headNouns.length - 1] = token;
      isNewObject = false;
    }
  }
  const words = tokens.filter((token) => !CONJUNCTIONS.has(token) && !DETAIL_MARKERS.has(token));
  const isAddition = allTokens[0] === 'add';
  const replacementNoun =
    actionKey === 'replace' && tokens.includes('with') ? headNouns.at(-1) : undefined;
  return { actionKey, actionFamilyKey, isAddition, replacementNoun, headNouns, objectWords, words };
}
