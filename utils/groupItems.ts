interface Classified {
  area: string;
  trade: string;
}

export interface TradeGroup<Item> {
  trade: string;
  items: Item[];
}

export interface AreaGroup<Item> {
  area: string;
  trades: TradeGroup<Item>[];
  /** The items of all of the area's trades, in display order. */
  items: Item[];
}

function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups];
}

/** Groups by area, then by trade. Each group stands where its first item does. */
export function groupItems<Item extends Classified>(items: readonly Item[]): AreaGroup<Item>[] {
  return groupByKey(items, (item) => item.area).map(([area, areaItems]) => {
    const trades = groupByKey(areaItems, (item) => item.trade).map(([trade, tradeItems]) => ({
      trade,
      items: tradeItems,
    }));
    return { area, trades, items: trades.flatMap((group) => group.items) };
  });
}
