import { IMPLIED_ACTIONS, LOCATION_WORDS, type WorkAction } from '@/constants/workVocabulary';

import { parseWorkName, splitWords, type WorkName } from './workName';

export interface ItemWork extends WorkName {
  areaWords: readonly string[];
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
  if (![...areaWords, ...name.words].includes('exterior')) areaWords.push('interior');
  return { ...name, areaWords, impliedAction: IMPLIED_ACTIONS.get(tradeKey) ?? 'install' };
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

/** Returns null unless `rate` names the item's object and a compatible action. */
export function measureRateFit(item: ItemWork, rate: WorkName): RateFit | null {
  if (!hasCompatibleAction(item, rate) || !namesSameObjects(item, rate)) return null;

  const rateOnlyWords = rate.words.filter(
    (word) => !item.words.includes(word) && !item.areaWords.includes(word),
  );
  const itemOnlyWords = item.words.filter(
    (word) => !rate.words.includes(word) && !item.areaWords.includes(word),
  );
  // "Quartz countertop" and "laminate countertop" each have a word that the other lacks.
  if (rateOnlyWords.length > 0 && itemOnlyWords.length > 0) return null;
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
