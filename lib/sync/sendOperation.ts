import * as api from '../api/generated';
import type { Client } from '../api/generated/client';
import type { Operation } from './operation';

export function sendOperation(
  operation: Operation,
  options: { client: Client; signal: AbortSignal },
): Promise<unknown> {
  const forId = (id: string) => ({ ...options, path: { id } });
  switch (operation.type) {
    case 'putProfile':
      return api.putProfile({ ...options, body: operation.profile });
    case 'putJob':
      return api.putJob({ ...forId(operation.jobId), body: operation.job });
    case 'deleteJob':
      return api.deleteJob(forId(operation.jobId));
    case 'processJob':
      return api.processJob(forId(operation.jobId));
    case 'startManualScope':
      return api.startManualScope(forId(operation.jobId));
    case 'approveJob':
      return api.approveJob({
        ...forId(operation.jobId),
        body: { scopeHash: operation.scopeHash },
      });
    case 'putItem':
      return api.putItem({ ...forId(operation.item.id), body: operation.item });
    case 'deleteItem':
      return api.deleteItem(forId(operation.itemId));
    case 'putItemOrder':
      return api.putItemOrder({
        ...forId(operation.jobId),
        body: { itemIds: operation.itemIds, updatedAt: operation.updatedAt },
      });
    case 'putQuote':
      return api.putQuote({ ...forId(operation.quote.id), body: operation.quote });
    case 'deleteQuote':
      return api.deleteQuote(forId(operation.quoteId));
    case 'putRate':
      return api.putRate({ ...forId(operation.rate.id), body: operation.rate });
    case 'deleteRate':
      return api.deleteRate(forId(operation.rateId));
    case 'putTemplate':
      return api.putTemplate({ ...forId(operation.template.id), body: operation.template });
    case 'deleteTemplate':
      return api.deleteTemplate(forId(operation.templateId));
  }
}
