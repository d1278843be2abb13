import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvFiles } from '../csvFiles';

const MIME_TYPE = 'text/csv';

export const expoCsvFiles: CsvFiles = {
  async pick() {
    // Android's providers report several MIME types for a CSV, and a filter would hide some files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: MIME_TYPE } : null;
  },

  async share(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.comma-separated-values-text' });
  },
};
