export type CsvFiles = object;
