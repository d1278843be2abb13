import type { PdfFiles } from '../pdfFiles';

export const expoPdfFiles: PdfFiles = {};
