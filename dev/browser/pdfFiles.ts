import type { PdfFiles } from '@/lib/device/pdfFiles';

/** Share downloads the PDF, and Print opens it in a new tab. */
export const browserPdfFiles: PdfFiles = {
  async share({ url, fileName }) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Downloading ${fileName} answered ${response.status}.`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },

  async print({ url }) {
    window.open(url);
  },
};
