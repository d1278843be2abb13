import type { RateImportPreview } from '@/lib/api/generated';
import type { CsvFiles, PickedCsvFile } from '@/lib/device/csvFiles';

/** A picked file that carries the reply to its preview, since only the real server reads CSV. */
export interface FakeCsvFile extends PickedCsvFile {
  preview: RateImportPreview | { errorMessage: string };
}

export class FakeCsvFiles implements CsvFiles {
  /** What the next file holds. Null closes the picker without a choice. */
  nextPreview: FakeCsvFile['preview'] | null = null;
  readonly sharedFiles: { fileName: string; text: string }[] = [];

  async pick(): Promise<FakeCsvFile | null> {
    const file = { uri: 'file:///prices.csv', name: 'prices.csv', mimeType: 'text/csv' };
    return this.nextPreview && { ...file, preview: this.nextPreview };
  }

  async share(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }
}
