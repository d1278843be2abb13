import { create as createAxios } from 'axios';

import type { FileUploader } from '@/lib/device/fileUploader';

const transport = createAxios({ responseType: 'text', validateStatus: () => true });

/** `file.uri` is a `blob:` or `data:` URL. */
export const browserUploadFile: FileUploader = async (request) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(request.fields ?? {})) form.append(name, value);
  form.append('file', await (await fetch(request.file.uri)).blob(), 'upload');
  const { status, data } = await transport.post<string>(request.url, form, {
    headers: request.headers,
    signal: request.signal,
    onUploadProgress: ({ progress }) => request.onProgress?.(progress ?? 0),
  });
  return { status, body: data };
};
