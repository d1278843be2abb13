import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TONE_FILL_CLASSES } from '@/components/ui/toneClasses';
import type { Tone } from '@/constants/theme';
import type { ImportPlan } from '@/utils/rateImportPlan';

const TILES: readonly { outcome: keyof ImportPlan; label: string; tone: Tone }[] = [
  { outcome: 'added', label: 'to add', tone: 'success' },
  { outcome: 'updated', label: 'to update', tone: 'info' },
  { outcome: 'skipped', label: 'skipped', tone: 'warning' },
];

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactElement | null {
  if (TILES.every(({ outcome }) => plan[outcome].length === 0)) return null;
  return (
    <View className="flex-row gap-2">
      {TILES.map(({ outcome, label, tone }) => {
        const count = plan[outcome].length.toLocaleString('en-US');
        const shownTone = plan[outcome].length > 0 ? tone : 'neutral';
        return (
          <View
            key={outcome}
            accessible
            aria-label={`${count} ${label}`}
            className={`flex-1 items-center rounded-card px-1 py-3 ${TONE_FILL_CLASSES[shownTone]}`}
          >
            <Text variant="amountLarge" color={shownTone} maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
            <Text variant="chip" color={shownTone} className="text-center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
