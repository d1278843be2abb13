import {
  CONDITION_WORDS,
  DEFAULT_WORDS,
  EXTERIOR_AREA_WORDS,
  IMPLIED_ACTIONS,
  INTERIOR_NOUNS,
  LOCATION_WORDS,
  NEUTRAL_WORDS,
  PAINT_WORDS,
  REPLACEMENT_SENSITIVE_NOUNS,
  ROOM_WORDS,
  type WorkAction,
} from '@/constants/workVocabulary';

import { parseWorkName, splitWords, type WorkName } from './workName';

export interface ItemWork extends WorkName {
  /** The words of the item's area, with "interior" or "exterior". */
  areaWords: readonly string[];
  tradeWords: readonly string[];
  impliedAction: WorkAction;
}

/** How closely a rate that fits an item describes it. */
export interface RateFit {
  sharedWordCount: number;
  /** True when the rate names a size or a material that the item does not. */
  hasExtraWords: boolean;
  hasSameVerb: boolean;
}

export function parseItemWork(description: string, area: string, tradeKey: string): ItemWork {
  const name = parseWorkName(description);
  const areaWords = splitWords(area);
  const isExterior =
    name.words.includes('exterior') || areaWords.some((word) => EXTERIOR_AREA_WORDS.has(word));
  return {
    ...name,
    areaWords: [...areaWords, isExterior ? 'exterior' : 'interior'],
    tradeWords: splitWords(tradeKey),
    impliedAction: IMPLIED_ACTIONS.get(tradeKey) ?? 'install',
  };
}

function namesSameObjects(item: WorkName, rate: WorkName): boolean {
  return (
    rate.headNouns.every((noun) => item.objectWords.includes(noun)) &&
    item.headNouns.every((noun) => rate.objectWords.includes(noun))
  );
}

function hasCompatibleAction(item: ItemWork, rate: WorkName): boolean {
  const { impliedAction } = item;
  return (item.actionFamilyKey || impliedAction) === (rate.actionFamilyKey || impliedAction);
}

/** Without a known verb, a first word that the other name lacks may be a verb: "Rebuild toilet". */
function mayHaveUnknownVerb(name: WorkName, unsharedWords: readonly string[]): boolean {
  return name.actionKey === '' && unsharedWords.includes(name.words[0] ?? '');
}

function listUnsharedWords(
  name: WorkName,
  other: WorkName,
  areaWords: readonly string[],
): string[] {
  return name.words.filter((word) => !other.words.includes(word) && !areaWords.includes(word));
}

function mayChangePrice(word: string, item: ItemWork): boolean {
  const neutralTradeWords = item.impliedAction === 'paint' ? PAINT_WORDS : CONDITION_WORDS;
  return (
    !NEUTRAL_WORDS.has(word) && !neutralTradeWords.has(word) && !item.tradeWords.includes(word)
  );
}

/** Returns null unless `rate` names the item's object and a compatible action. */
export function measureRateFit(item: ItemWork, rate: WorkName): RateFit | null {
  if (!hasCompatibleAction(item, rate) || !namesSameObjects(item, rate)) return null;

  const rateOnlyWords = listUnsharedWords(rate, item, item.areaWords);
  const itemOnlyWords = listUnsharedWords(item, rate, item.areaWords);
  const isSignificant = (word: string): boolean => mayChangePrice(word, item);
  // "Quartz countertop" and "laminate countertop" each have a word that the other lacks.
  if (rateOnlyWords.some(isSignificant) && itemOnlyWords.some(isSignificant)) return null;
  if (rateOnlyWords.some((word) => LOCATION_WORDS.has(word))) return null;
  if (mayHaveUnknownVerb(rate, rateOnlyWords) || mayHaveUnknownVerb(item, itemOnlyWords))
    return null;

  return {
    sharedWordCount: rate.words.length - rateOnlyWords.length,
    hasExtraWords: rateOnlyWords.length > 0,
    hasSameVerb: item.actionKey === rate.actionKey,
  };
}

/** True when `fit` is closer in one respect and no worse in any. */
export function isCloserFit(fit: RateFit, other: RateFit): boolean {
  const margins = [
    fit.sharedWordCount - other.sharedWordCount,
    Number(other.hasExtraWords) - Number(fit.hasExtraWords),
    Number(fit.hasSameVerb) - Number(other.hasSameVerb),
  ];
  return margins.every((margin) => margin >= 0) && margins.some((margin) => margin > 0);
}

/** True for the rate "Paint walls" and an item on the house's exterior. */
export function isInteriorRateForExteriorItem(item: ItemWork, rate: WorkName): boolean {
  return (
    item.areaWords.includes('exterior') &&
    !rate.words.some((word) => EXTERIOR_AREA_WORDS.has(word)) &&
    rate.objectWords.some((word) => INTERIOR_NOUNS.has(word)) &&
    rate.objectWords.every((word) => INTERIOR_NOUNS.has(word) || !mayChangePrice(word, item))
  );
}

function hasEquivalentAction(item: WorkName, rate: WorkName): boolean {
  if (item.replacementNoun !== rate.replacementNoun) return false;
  if (item.actionKey.includes('replace') === rate.actionKey.includes('replace')) return true;
  return (
    !item.isAddition &&
    !rate.isAddition &&
    !item.headNouns.some((noun) => REPLACEMENT_SENSITIVE_NOUNS.has(noun))
  );
}

/**
 * True when a rate that fits the item differs from it in nothing that could change the price. A
 * word that is not known to be neutral counts as such a difference: "tankless", "asbestos".
 */
export function describesSameWork(item: ItemWork, rate: WorkName): boolean {
  // In "Paint bedroom and hall", a room is an object and not a location.
  const isObjectRoom = item.headNouns.some((noun) => ROOM_WORDS.has(noun));
  const uncoveredWords = item.words.filter(
    (word) => !rate.words.includes(word) && (isObjectRoom || !ROOM_WORDS.has(word)),
  );
  const differingWords = [...uncoveredWords, ...listUnsharedWords(rate, item, item.areaWords)];
  return (
    !differingWords.some((word) => !DEFAULT_WORDS.has(word) && mayChangePrice(word, item)) &&
    hasEquivalentAction(item, rate) &&
    !isInteriorRateForExteriorItem(item, rate)
  );
}
