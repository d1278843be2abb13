import type { PdfFiles } from '@/lib/device/pdfFiles';

export function createFakePdfFiles(): PdfFiles {
  return {};
}
