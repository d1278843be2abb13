import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from './scene';

export function JobsScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path d="M72 68V46h14v12" fill={colors.primarySoft} />
      <Path d="M62 86l48-40 48 40v62H62z" fill={colors.sheet} />
      <Path d="M50 88l60-50 60 50-7 8-53-44-53 44z" fill={colors.primaryFill} />
      <Path d="M116 148v-36a4 4 0 0 1 4-4h18a4 4 0 0 1 4 4v36z" fill={colors.primarySoft} />
      <Rect x={76} y={108} width={26} height={24} rx={3} fill={colors.primarySoft} />
      <Path d="M89 108v24M76 120h26M135 128v3M36 148h166" />
      <Circle cx={110} cy={82} r={7} fill={colors.primarySoft} />
      <Path
        d="M164 148a11 11 0 0 1 9-15 10 10 0 0 1 18 5 7 7 0 0 1 3 10z"
        fill={colors.successSoft}
        stroke={colors.success}
      />
      <Path
        d="M168 30h36a12 12 0 0 1 12 12v14a12 12 0 0 1-12 12h-20l-12 11V68h-4a12 12 0 0 1-12-12V42a12 12 0 0 1 12-12z"
        fill={colors.warningSoft}
        stroke={colors.warning}
      />
      <Path
        d="M170 46v6M178 42v14M186 38v22M194 44v10M202 46v6"
        stroke={colors.warning}
        strokeWidth={3}
      />
    </G>
  );
}

export function MicrophoneScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Rect x={98} y={30} width={44} height={80} rx={22} fill={colors.sheet} />
      <Path d="M98 78h44v10a22 22 0 0 1-44 0z" fill={colors.primaryFill} />
      <Path d="M98 54h13M98 65h13M129 54h13M129 65h13M86 86a34 36 0 0 0 68 0M120 122v20" />
      <Rect x={96} y={142} width={48} height={9} rx={4.5} fill={colors.primarySoft} />
      <Path
        d="M72 58v32M61 50v48M50 66v16M168 58v32M179 50v48M190 66v16"
        stroke={colors.warning}
        strokeWidth={3.5}
      />
    </G>
  );
}

export function OfflineScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path d="M150 62a22 22 0 0 1 40 8 16 16 0 0 1-2 32h-30z" fill={colors.primarySoft} />
      <Path d="M76 124a28 28 0 0 1-3-56 40 40 0 0 1 77 4 26 26 0 0 1 2 52z" fill={colors.sheet} />
      <Path d="M88 86a36 36 0 0 1 48 0M98 97a21 21 0 0 1 28 0" strokeWidth={3.5} />
      <Circle cx={112} cy={108} r={2.5} fill={colors.primary} />
      <Path d="M92 134v20M112 134v26" strokeDasharray="1 8" />
      <Circle cx={160} cy={124} r={21} fill={colors.warningSoft} stroke={colors.warning} />
      <Path d="M153 117l14 14M167 117l-14 14" stroke={colors.warning} strokeWidth={3.5} />
    </G>
  );
}

export function ErrorScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path d="M66 148V58h10v90M134 148V58h10v90" fill={colors.sheet} />
      <Rect x={52} y={66} width={106} height={26} rx={4} fill={colors.sheet} />
      <Path
        d="M64 92l14-26h14L78 92zM92 92l14-26h14l-14 26zM120 92l14-26h14l-14 26z"
        fill={colors.primaryFill}
      />
      <Rect x={58} y={106} width={94} height={13} rx={4} fill={colors.primarySoft} />
      <Path d="M36 148h170" />
      <G stroke={colors.warning} fill={colors.warningSoft}>
        <Circle cx={71} cy={50} r={8} />
        <Circle cx={139} cy={50} r={8} />
        <Path d="M154 141l14-49a4 4 0 0 1 8 0l14 49z" />
        <Path d="M164 107h16l4 15h-24z" fill={colors.warning} />
        <Rect x={147} y={141} width={50} height={7} rx={2} />
      </G>
    </G>
  );
}
