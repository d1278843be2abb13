import { TRADE_SYNONYMS } from '@/constants/workVocabulary';
import type { Rate, RecordsById, ScopeItem } from '@/types/records';

import {
  describesSameWork,
  isCloserFit,
  isInteriorRateForExteriorItem,
  type ItemWork,
  measureRateFit,
  parseItemWork,
  type RateFit,
} from './rateFit';
import { normalizeUnit } from './units';
import { parseWorkName, type WorkName } from './workName';

export type ItemToPrice = Pick<ScopeItem, 'area' | 'trade' | 'description' | 'unit'>;

type TradeAndUnit = Pick<ScopeItem, 'trade' | 'unit'>;

export interface RateMatch {
  rate: Rate | null;
  /** True when the contractor must confirm `rate` before the quote can be saved. */
  needsCheck: boolean;
}

export interface RateMatcher {
  /** Returns the rates that have the item's trade and unit. */
  findCandidates(item: TradeAndUnit): readonly Rate[];
  matchItem(item: ItemToPrice & Pick<ScopeItem, 'rateId'>): RateMatch;
}

interface NamedRate {
  rate: Rate;
  name: WorkName;
}

interface FittingRate extends NamedRate {
  fit: RateFit;
}

interface CandidateGroup {
  rates: Rate[];
  /** Built when an item first needs it. */
  ratesByHeadNoun?: Map<string, NamedRate[]>;
}

/** The index key of a name such as "Demolition". */
const NO_OBJECT = '';

/** An item without a unit is one piece of work, so it never takes a rate per measure. */
const UNITS_OF_UNMEASURED_ITEM = ['each', 'lump sum'];

export function getTradeKey(trade: string): string {
  const key = trade.toLowerCase().replace(/&/g, ' and ').replace(/\s+/g, ' ').trim();
  return TRADE_SYNONYMS.get(key) ?? key;
}

function getItemUnits({ unit }: Pick<ScopeItem, 'unit'>): readonly string[] {
  return unit?.trim() ? [normalizeUnit(unit)] : UNITS_OF_UNMEASURED_ITEM;
}

export function hasMatchingUnit(item: Pick<ScopeItem, 'unit'>, rate: Pick<Rate, 'unit'>): boolean {
  return getItemUnits(item).includes(normalizeUnit(rate.unit));
}

function getOrCreate<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

function groupByTradeAndUnit(rates: readonly Rate[]): Map<string, CandidateGroup> {
  const groups = new Map<string, CandidateGroup>();
  const keysBySpelling = new Map<string, string>();
  for (const rate of rates) {
    const key = getOrCreate(
      keysBySpelling,
      `${rate.trade}\n${rate.unit}`,
      () => `${getTradeKey(rate.trade)}\n${normalizeUnit(rate.unit)}`,
    );
    getOrCreate(groups, key, () => ({ rates: [] })).rates.push(rate);
  }
  return groups;
}

function indexByHeadNoun(rates: readonly Rate[]): Map<string, NamedRate[]> {
  const ratesByHeadNoun = new Map<string, NamedRate[]>();
  for (const rate of rates) {
    const name = parseWorkName(rate.name);
    getOrCreate(ratesByHeadNoun, name.headNouns[0] ?? NO_OBJECT, () => []).push({ rate, name });
  }
  return ratesByHeadNoun;
}

function parseItem({ description, area, trade }: ItemToPrice): ItemWork {
  return parseItemWork(description, area, getTradeKey(trade));
}

/** Returns the name of a rate that prices `item` and no other work. */
export function buildRateName(item: ItemToPrice): string {
  const name = item.description.replace(/\s+/g, ' ');
  const work = parseItem(item);
  return isInteriorRateForExteriorItem(work, work) ? `${name}, exterior` : name;
}

function findFittingRates(groups: readonly CandidateGroup[], work: ItemWork): FittingRate[] {
  const fittingRates = [];
  for (const group of groups) {
    group.ratesByHeadNoun ??= indexByHeadNoun(group.rates);
    for (const word of new Set([NO_OBJECT, ...work.objectWords])) {
      for (const { rate, name } of group.ratesByHeadNoun.get(word) ?? []) {
        const fit = measureRateFit(work, name);
        if (fit) fittingRates.push({ rate, name, fit });
      }
    }
  }
  return fittingRates;
}

function findRateByName(groups: readonly CandidateGroup[], work: ItemWork): NamedRate | null {
  const fittingRates = findFittingRates(groups, work);
  if (fittingRates.length <= 1) return fittingRates[0] ?? null;

  const best = fittingRates.reduce((leader, entry) =>
    isCloserFit(entry.fit, leader.fit) ? entry : leader,
  );
  const isDecided =
    !best.fit.hasExtraWords &&
    fittingRates.every((entry) => entry === best || isCloserFit(best.fit, entry.fit));
  return isDecided ? best : null;
}

export function createRateMatcher(ratesById: RecordsById<Rate>): RateMatcher {
  const groupsByKey = groupByTradeAndUnit(Object.values(ratesById));

  function findGroups(item: TradeAndUnit): CandidateGroup[] {
    const tradeKey = getTradeKey(item.trade);
    return getItemUnits(item).flatMap((unit) => groupsByKey.get(`${tradeKey}\n${unit}`) ?? []);
  }

  function findCandidates(item: TradeAndUnit): readonly Rate[] {
    return ([] as Rate[]).concat(...findGroups(item).map((group) => group.rates));
  }

  return {
    findCandidates,

    matchItem(item) {
      const linkedRate = item.rateId === null ? undefined : ratesById[item.rateId];
      if (linkedRate) return { rate: linkedRate, needsCheck: !hasMatchingUnit(item, linkedRate) };

      const work = parseItem(item);
      const closest = findRateByName(findGroups(item), work);
      if (closest)
        return { rate: closest.rate, needsCheck: !describesSameWork(work, closest.name) };

      const [candidate, secondCandidate] = findCandidates(item);
      if (candidate && !secondCandidate) return { rate: candidate, needsCheck: true };
      return { rate: null, needsCheck: false };
    },
  };
}
