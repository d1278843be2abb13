import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { ScopeItem } from '@/types/records';

type ItemContent = Pick<
  ScopeItem,
  'id' | 'area' | 'trade' | 'description' | 'quantity' | 'unit' | 'isExcluded'
>;

function serializeItems(items: readonly ItemContent[]): string {
  const rows = [...items]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((item) => [
      item.id,
      item.area,
      item.trade,
      item.description,
      item.quantity === null ? null : Math.round(item.quantity * 1000),
      item.unit,
      item.isExcluded,
    ]);
  return JSON.stringify(rows);
}

/** Hashes what the customer would read. The server computes the same value. */
export function computeScopeHash(items: readonly ItemContent[]): string {
  return bytesToHex(sha256(utf8ToBytes(serializeItems(items))));
}

export function hasSameContent(first: ItemContent, second: ItemContent): boolean {
  return serializeItems([first]) === serializeItems([second]);
}
