import type { Profile, Quote, Rate, Template } from '@/types/records';

import type { RouteContext, Routes } from '../route';

function putRecord(type: 'rate' | 'template', context: RouteContext<Rate | Template>): unknown {
  const { account, id, body } = context;
  account.rejectDeletedId(id);
  const storedRecord = account.find(type, id);
  const updatedAt = account.resolveWrite(id, body.updatedAt, storedRecord?.updatedAt);
  return updatedAt ? account.save(type, id, { ...body, updatedAt }) : storedRecord;
}

export const recordRoutes: Routes = {
  'GET /changes': ({ account, query }) => account.getChanges(Number(query.get('cursor'))),

  'PUT /profile': ({ account, body }: RouteContext<Profile>) => {
    const storedProfile = account.find('profile', account.id);
    const updatedAt = account.resolveWrite(account.id, body.updatedAt, storedProfile?.updatedAt);
    if (!updatedAt) return storedProfile;
    const logoUrl = storedProfile?.logoUrl ?? null;
    return account.save('profile', account.id, { ...body, logoUrl, updatedAt });
  },

  'PUT /rates/:id': (context: RouteContext<Rate>) => putRecord('rate', context),

  'DELETE /rates/:id': ({ account, id }) => {
    account.delete('rate', id);
    for (const item of account.list('item').filter(({ rateId }) => rateId === id)) {
      account.save('item', item.id, { ...item, rateId: null });
    }
  },

  'PUT /templates/:id': (context: RouteContext<Template>) => putRecord('template', context),

  'DELETE /templates/:id': ({ account, id }) => {
    account.delete('template', id);
    for (const job of account.list('job').filter(({ templateId }) => templateId === id)) {
      account.updateJob(job.id, { templateId: null });
    }
  },

  'PUT /quotes/:id': ({ account, id, body }: RouteContext<Quote>) => {
    account.rejectDeletedId(id);
    const job = account.getJob(body.jobId);
    const storedQuote = account.list('quote').find(({ jobId }) => jobId === job.id);
    const updatedAt = account.resolveWrite(id, body.updatedAt, storedQuote?.updatedAt);
    if (!updatedAt) return storedQuote;
    if (storedQuote && storedQuote.id !== id) account.delete('quote', storedQuote.id);
    return account.save('quote', id, { ...body, updatedAt });
  },

  'DELETE /quotes/:id': ({ account, id }) => account.delete('quote', id),
};
