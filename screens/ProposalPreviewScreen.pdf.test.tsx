import { screen, waitFor } from '@testing-library/react-native';

import { seedProfile } from '@/dev/testing/factories';
import { FIRST_PAGE, openPreview } from '@/jest/proposalHelpers';
import { pressButton } from '@/jest/userActions';

test('a page opens at full screen', async () => {
  await openPreview();

  await pressButton('Page 2 of 2');

  expect(await screen.findByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
});

test('Print passes it to the phone', async () => {
  const { phone } = await openPreview();

  await pressButton('Print');

  await waitFor(() => expect(phone.device.pdfFiles.printedPdfs).toHaveLength(1));
});

test('a failure to share is shown', async () => {
  const { phone } = await openPreview();
  phone.device.pdfFiles.shouldFail = true;

  await pressButton('Share');

  expect(await screen.findByText('Couldn’t share the PDF')).toBeOnTheScreen();
});

test('one that changed since it was shown is not shared', async () => {
  const { phone, account } = await openPreview();
  await screen.findByRole('button', FIRST_PAGE);
  seedProfile(account, { name: 'Oak Street Builders', updatedAt: account.now });

  await pressButton('Share');

  await screen.findByText('The proposal changed');
  expect(phone.device.pdfFiles.sharedPdfs).toEqual([]);
});

test('an earlier revision opens its own', async () => {
  const { phone } = await openPreview();
  await pressButton('Send');
  await pressButton('New revision');
  await pressButton('Send');
  await screen.findByText('Earlier revisions');

  await pressButton(/^Revision 1, Sent/);
  await pressButton('Share');

  await waitFor(() =>
    expect(phone.device.pdfFiles.sharedPdfs).toMatchObject([{ fileName: 'Proposal-rev1.pdf' }]),
  );
});
