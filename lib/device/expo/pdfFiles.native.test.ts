import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoPdfFiles } from './pdfFiles';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { url: 'https://api.test/proposals/1/pdf', fileName: 'Proposal-rev1.pdf' };

beforeEach(() => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file as File);
});

test('sharing passes the downloaded file as a PDF', async () => {
  await expoPdfFiles.share(PDF);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Proposal-rev1\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(expoPdfFiles.print(PDF)).resolves.toBeUndefined();
});

test('any other print failure is an error', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('No printer'));

  await expect(expoPdfFiles.print(PDF)).rejects.toThrow('No printer');
});
