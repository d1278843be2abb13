import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { getAudioPath } from './environment';

function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
}

/** The microphone plays `audioFileName` once, from the moment that it is opened. */
export function getLaunchOptions(audioFileName?: string): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      ...(audioFileName
        ? [`--use-file-for-fake-audio-capture=${getAudioPath(audioFileName)}%noloop`]
        : []),
    ],
  };
}
