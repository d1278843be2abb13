import type { CsvFiles } from '@/lib/device/csvFiles';

export const browserCsvFiles: CsvFiles = {};
