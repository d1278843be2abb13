import type { CsvFiles } from '../csvFiles';

export const expoCsvFiles: CsvFiles = {};
