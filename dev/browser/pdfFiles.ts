import type { PdfFiles } from '@/lib/device/pdfFiles';

export const browserPdfFiles: PdfFiles = {};
