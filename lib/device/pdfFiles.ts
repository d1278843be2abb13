export type PdfFiles = object;
