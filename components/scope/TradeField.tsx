import type { ReactElement } from 'react';

import { TRADES } from '@/constants/trades';

import { OpenSelectField, type OpenSelectValueProps } from './OpenSelectField';

const TRADE_OPTIONS = TRADES.map((trade) => ({ value: trade, label: trade }));

export function TradeField(props: OpenSelectValueProps): ReactElement {
  return (
    <OpenSelectField
      label="Trade"
      isRequired
      options={TRADE_OPTIONS}
      autoCapitalize="words"
      {...props}
    />
  );
}
