import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from './scene';

export function PasswordScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path
        d="M80 78V60a30 30 0 0 1 60 0v18h-13V60a17 17 0 0 0-34 0v18z"
        fill={colors.primarySoft}
      />
      <Rect x={64} y={76} width={92} height={72} rx={12} fill={colors.sheet} />
      <Path d="M64 88a12 12 0 0 1 12-12h68a12 12 0 0 1 12 12v4H64z" fill={colors.primaryFill} />
      <Path d="M106 121a9 9 0 1 1 8 0l2 13h-12z" fill={colors.primarySoft} />
      <G stroke={colors.warning} transform="rotate(28 174 110)">
        <Path d="M168 100h12v18l6 5-6 5v4l6 5-6 5v4l-6 6-6-6z" fill={colors.warningSoft} />
        <Circle cx={174} cy={86} r={18} fill={colors.warningSoft} />
        <Circle cx={174} cy={81} r={4.5} />
      </G>
    </G>
  );
}

export function MailScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path d="M60 82l60-38 60 38v58H60z" fill={colors.primaryFill} />
      <Rect x={74} y={40} width={92} height={90} rx={8} fill={colors.sheet} />
      <Path d="M88 55h34" strokeOpacity={0.35} strokeWidth={5} />
      <G stroke={colors.warning}>
        <Rect x={85} y={67} width={70} height={24} rx={7} fill={colors.warningSoft} />
        <Path d="M99 79h.1M113 79h.1M127 79h.1M141 79h.1" strokeWidth={7} />
      </G>
      <Path d="M60 82l60 38 60-38v58a9 9 0 0 1-9 9H69a9 9 0 0 1-9-9z" fill={colors.primarySoft} />
      <Path d="M63 146l45-33M177 146l-45-33" />
    </G>
  );
}
