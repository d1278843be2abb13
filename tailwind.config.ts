import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { THEME_COLORS, type ThemeColors } from './constants/theme';

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--color-${toKebabCase(name)}`, value]),
  );
}

const colorNames = Object.keys(THEME_COLORS.light).map(toKebabCase);

export default {
  content: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      borderRadius: { button: '12px', card: '16px', sheet: '28px' },
      spacing: { touch: '44px', control: '52px' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(THEME_COLORS.dark) },
      });
    }),
  ],
} satisfies Config;
