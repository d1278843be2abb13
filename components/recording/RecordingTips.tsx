import Door01Icon from '@hugeicons/core-free-icons/Door01Icon';
import RulerIcon from '@hugeicons/core-free-icons/RulerIcon';
import ToolsIcon from '@hugeicons/core-free-icons/ToolsIcon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const TIPS = [
  { icon: Door01Icon, text: 'Name each room' },
  { icon: ToolsIcon, text: 'Say what it needs' },
  { icon: RulerIcon, text: 'Give sizes and materials' },
];

/** What to say during a walkthrough, shown before the first recording starts. */
export function RecordingTips(): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <View
      className={`max-w-full self-center px-4 ${isShort ? 'gap-2' : 'min-h-56 justify-center gap-4'}`}
    >
      {TIPS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconDisc icon={icon} tone="primary" size={isShort ? 32 : 44} />
          <Text variant={isShort ? 'label' : 'button'} className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
