import { screen } from '@testing-library/react-native';

import type { MemoryAccount } from '@/dev/memoryApi/memoryAccount';
import { seedItem, seedJob } from '@/dev/testing/factories';
import { createSignedInPhone } from '@/dev/testing/signedInPhone';
import { createId } from '@/lib/createId';
import type { Job, Quote, QuoteLine } from '@/types/records';
import { computeScopeHash } from '@/utils/scopeHash';

import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export const FIRST_PAGE = { name: 'Page 1 of 2' };

interface Scenario {
  job?: Partial<Job>;
  /** Gives the job a quote with this one line. */
  line?: Partial<QuoteLine>;
  quote?: Partial<Quote>;
}

function seedQuote(account: MemoryAccount, jobId: string, { line, quote }: Scenario) {
  const items = account.listItems(jobId);
  const lines = items.map((item) => ({
    ...{ scopeItemId: item.id, itemHash: computeScopeHash([item]), rateId: null, rateName: null },
    ...{ quantity: 400, unitPrice: 250, lineTotal: 100_000 },
    ...{ isQuantityDefaulted: false, isOverride: true },
    ...line,
  }));
  const id = createId();
  account.save('quote', id, {
    ...{ id, jobId, lines, scopeHash: computeScopeHash(items), updatedAt: account.now },
    ...{ kind: 'quote', priceDisplay: 'itemized' },
    ...{ subtotal: 100_000, taxRatePct: 0, tax: 0, total: 100_000 },
    ...quote,
  });
}

export async function openJob(scenario: Scenario = {}) {
  const { phone, account } = await createSignedInPhone();
  const job = seedJob(account, { status: 'approved', ...scenario.job });
  seedItem(account, job.id);
  if (scenario.line) seedQuote(account, job.id, scenario);
  await renderApp(phone);
  await pressButton(/^(?!Options).*418 Alder Lane/);
  return { phone, account, job };
}

export async function openPreview(scenario?: Scenario) {
  const context = await openJob(scenario);
  await pressButton('Preview proposal');
  return context;
}

export function findStatus(name: RegExp) {
  return screen.findByRole('status', { name });
}
