import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { SceneProps } from './scene';

const ROW_OFFSETS = [0, 26, 52];

export function RatesScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Path
        d="M62 38a8 8 0 0 1 8-8h76a8 8 0 0 1 8 8v114l-11.5-7-11.5 7-11.5-7-11.5 7-11.5-7-11.5 7-11.5-7-11.5 7z"
        fill={colors.sheet}
      />
      <Path d="M62 38a8 8 0 0 1 8-8h76a8 8 0 0 1 8 8v16H62z" fill={colors.primaryFill} />
      <Path d="M76 42h32" stroke={colors.onFill} strokeWidth={4} />
      <Path d="M76 72h36M76 89h26M76 106h32" strokeOpacity={0.35} strokeWidth={5} />
      <Path d="M128 72h12M124 89h16M128 106h12" strokeWidth={5} />
      <Path d="M76 124h64" strokeDasharray="2 7" />
      <G stroke={colors.warning} transform="rotate(-18 172 112)">
        <Path d="M172 72l21 18v46a7 7 0 0 1-7 7h-28a7 7 0 0 1-7-7V90z" fill={colors.warningSoft} />
        <Circle cx={172} cy={87} r={3} />
        <Path
          d="M179 109c-2-6-14-6-14 2s15 4 15 12-14 8-16 1M172 100v5M172 129v5"
          strokeWidth={3}
        />
      </G>
    </G>
  );
}

export function TemplatesScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Rect
        x={56}
        y={44}
        width={80}
        height={102}
        rx={9}
        fill={colors.primarySoft}
        transform="rotate(-11 96 95)"
      />
      <Rect x={80} y={36} width={90} height={116} rx={9} fill={colors.sheet} />
      <Rect x={106} y={27} width={38} height={18} rx={6} fill={colors.primaryFill} />
      {ROW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(0 ${offset})`}>
          <Rect x={93} y={62} width={16} height={16} rx={4} fill={colors.primarySoft} />
          <Path d="M120 70h36" strokeOpacity={0.35} strokeWidth={5} />
        </G>
      ))}
      <Path d="M97 70l3 3 5-6M97 96l3 3 5-6" />
      <Circle cx={172} cy={132} r={20} fill={colors.warningSoft} stroke={colors.warning} />
      <Path d="M172 123v18M163 132h18" stroke={colors.warning} strokeWidth={3.5} />
    </G>
  );
}

export function ScopeScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      <Rect x={48} y={40} width={132} height={102} rx={9} fill={colors.sheet} />
      <Path d="M64 66h46v32H64z" fill={colors.primarySoft} stroke="none" />
      <Path d="M126 128H64V66h100v62h-20M110 66v40M110 120v8M64 98h18M96 98h14" strokeWidth={3.5} />
      <Path d="M126 128v-18a18 18 0 0 1 18 18M64 53h100M64 50v6M164 50v6" strokeWidth={1.5} />
      <G stroke={colors.warning} transform="rotate(35 178 84)">
        <Path d="M169 40a6 6 0 0 1 6-6h6a6 6 0 0 1 6 6v70l-9 20-9-20z" fill={colors.warningSoft} />
        <Path d="M169 48h18M169 110h18M178 48v62" />
        <Path d="M175 123h6l-3 7z" fill={colors.warning} />
      </G>
    </G>
  );
}

export function SearchScene({ colors }: SceneProps): ReactElement {
  return (
    <G stroke={colors.primary}>
      {ROW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(0 ${offset * 1.45})`}>
          <Rect x={52} y={38} width={116} height={29} rx={9} fill={colors.sheet} />
          <Circle cx={68} cy={52.5} r={5} fill={colors.primarySoft} />
          <Path d="M84 52.5h52" strokeOpacity={0.35} strokeWidth={5} />
        </G>
      ))}
      <Rect
        x={176}
        y={127}
        width={38}
        height={13}
        rx={6.5}
        fill={colors.primaryFill}
        transform="rotate(45 182 133) translate(-10 -4)"
      />
      <Circle
        cx={152}
        cy={98}
        r={32}
        fill={colors.warningSoft}
        stroke={colors.warning}
        strokeWidth={4}
      />
      <Path
        d="M143 91a9 9 0 1 1 13 8c-3 2-4 3-4 6M152 114v.5"
        stroke={colors.warning}
        strokeWidth={3.5}
      />
    </G>
  );
}
