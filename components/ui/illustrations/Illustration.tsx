import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { MailScene, PasswordScene } from './accountScenes';
import { RatesScene, ScopeScene, SearchScene, TemplatesScene } from './documentScenes';
import { ErrorScene, JobsScene, MicrophoneScene, OfflineScene } from './siteScenes';

const SCENES = {
  jobs: JobsScene,
  rates: RatesScene,
  templates: TemplatesScene,
  search: SearchScene,
  scope: ScopeScene,
  microphone: MicrophoneScene,
  offline: OfflineScene,
  error: ErrorScene,
  password: PasswordScene,
  mail: MailScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** Draws a scene on the shared backdrop. Scenes use a 240 × 180 view box. */
export function Illustration({ name, width = 240 }: IllustrationProps): ReactElement {
  const colors = useThemeColors();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 240 180" fill="none">
        <G strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={120} cy={90} r={82} fill={colors.primary} fillOpacity={0.12} />
          <Path
            d="M27 44v10M22 49h10M214 118v8M210 122h8"
            stroke={colors.primary}
            strokeOpacity={0.5}
            strokeWidth={2}
          />
          <Circle cx={20} cy={112} r={3} fill={colors.primary} fillOpacity={0.3} />
          <Circle cx={192} cy={16} r={3.5} fill={colors.primary} fillOpacity={0.3} />
          <Scene colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
