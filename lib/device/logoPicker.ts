import type { LocalFile } from './fileUploader';

export interface LogoPicker {
  /** Returns the chosen image as a PNG of at most 600 px a side, or null when none was chosen. */
  pickLogo(): Promise<LocalFile | null>;
}
