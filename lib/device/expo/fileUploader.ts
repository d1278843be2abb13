import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from '../fileUploader';

export const expoUploadFile: FileUploader = ({
  url,
  headers,
  file,
  fields,
  onProgress,
  signal,
  continuesInBackground,
}) =>
  new File(file.uri).upload(url, {
    httpMethod: 'POST',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mimeType,
    parameters: fields,
    headers,
    signal,
    sessionType: continuesInBackground ? 'background' : 'foreground',
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
