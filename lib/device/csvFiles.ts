import type { LocalFile } from './fileUploader';

export interface PickedCsvFile extends LocalFile {
  name: string;
}

export interface CsvFiles {
  /** Resolves to null when the picker is closed without a choice. */
  pick(): Promise<PickedCsvFile | null>;
  /** Offers `text` as a UTF-8 file in the system's share sheet. */
  share(fileName: string, text: string): Promise<void>;
}
