import type { PdfFiles, RemotePdf } from '@/lib/device/pdfFiles';

export class FakePdfFiles implements PdfFiles {
  readonly sharedPdfs: RemotePdf[] = [];
  readonly printedPdfs: RemotePdf[] = [];
  shouldFail = false;

  async share(pdf: RemotePdf): Promise<void> {
    this.appendPdf(this.sharedPdfs, pdf);
  }

  async print(pdf: RemotePdf): Promise<void> {
    this.appendPdf(this.printedPdfs, pdf);
  }

  private appendPdf(pdfs: RemotePdf[], pdf: RemotePdf): void {
    if (this.shouldFail) throw new Error(`Downloading ${pdf.fileName} failed.`);
    pdfs.push(pdf);
  }
}
