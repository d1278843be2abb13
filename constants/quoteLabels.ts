import type { Quote } from '@/types/records';

export const QUOTE_KIND_LABELS: Record<Quote['kind'], string> = {
  quote: 'Quote',
  estimate: 'Estimate',
};

export const PRICE_DISPLAY_LABELS: Record<Quote['priceDisplay'], string> = {
  itemized: 'Itemized',
  area_totals: 'Area totals',
  total_only: 'One total',
};
