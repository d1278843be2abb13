import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfFiles, RemotePdf } from '../pdfFiles';

/** iOS rejects with this code when the print dialog is closed without printing. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

/** Keeps only the latest download, which the receiving app may read after the dialog closes. */
async function downloadPdf({ url, fileName }: RemotePdf): Promise<string> {
  const directory = new Directory(Paths.cache, 'proposals');
  if (directory.exists) directory.delete();
  directory.create();
  const file = await File.downloadFileAsync(url, new File(directory, fileName));
  return file.uri;
}

export const expoPdfFiles: PdfFiles = {
  async share(pdf) {
    await shareAsync(await downloadPdf(pdf), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async print(pdf) {
    const uri = await downloadPdf(pdf);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== PRINT_CANCELED_CODE) throw error;
    });
  },
};
