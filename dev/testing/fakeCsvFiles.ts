import type { CsvFiles } from '@/lib/device/csvFiles';

export function createFakeCsvFiles(): CsvFiles {
  return {};
}
