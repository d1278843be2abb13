import { getDocumentAsync } from 'expo-document-picker';

import type { CsvFiles } from '@/lib/device/csvFiles';

/** Expo's document picker works in a browser. Sharing downloads the file. */
export const browserCsvFiles: CsvFiles = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: 'text/csv' } : null;
  },

  async share(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
