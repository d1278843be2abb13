import { File } from 'expo-file-system';

import { expoUploadFile } from './fileUploader';

const REQUEST = {
  url: 'https://api.test/upload',
  headers: {},
  file: { uri: 'file:///cache/logo.png', mimeType: 'image/png' },
};

test.each([
  ['foreground', undefined],
  ['background', true],
])(
  'an upload uses the %s session when continuesInBackground is %s',
  async (sessionType, continuesInBackground) => {
    const upload = jest
      .spyOn(File.prototype, 'upload')
      .mockResolvedValue({ status: 200, body: '{}', headers: {} });

    await expoUploadFile({ ...REQUEST, continuesInBackground });

    expect(upload).toHaveBeenLastCalledWith(REQUEST.url, expect.objectContaining({ sessionType }));
  },
);
