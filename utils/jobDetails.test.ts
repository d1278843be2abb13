import { getJobDetailsInput, jobDetailsSchema, namedJobDetailsSchema } from './jobDetails';

const BLANK_INPUT = getJobDetailsInput();

test('stores a blank email and address as null', () => {
  const details = jobDetailsSchema.parse({ ...BLANK_INPUT, customerEmail: ' ', siteAddress: ' ' });
  expect(details).toMatchObject({ customerEmail: null, siteAddress: null });
});

test('trims the space that a keyboard adds after an email address', () => {
  const details = jobDetailsSchema.parse({ ...BLANK_INPUT, customerEmail: 'dana@example.com ' });
  expect(details.customerEmail).toBe('dana@example.com');
});

test.each([
  [{ customerName: '  ' }, 'Customer name required'],
  [{ customerName: 'a'.repeat(201) }, 'Use 200 characters or fewer'],
  [{ customerEmail: 'dana@example' }, 'Enter a valid email address'],
  [{ siteAddress: 'a'.repeat(501) }, 'Use 500 characters or fewer'],
])('rejects invalid input %#', (fields, expectedMessage) => {
  const { error } = namedJobDetailsSchema.safeParse({
    ...BLANK_INPUT,
    customerName: 'Dana',
    ...fields,
  });
  expect(error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});
