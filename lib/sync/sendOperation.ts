import * as api from '../api/generated';
import type { Client } from '../api/generated/client';
import type { Operation } from './operation';

export function sendOperation(
  operation: Operation,
  options: { client: Client; signal: AbortSignal },
): Promise<unknown> {
  const getOptions = (id: string) => ({ ...options, path: { id } });
  switch (operation.type) {
    case 'putProfile':
      return api.putProfile({ ...options, body: operation.profile });
    case 'putJob':
      return api.putJob({ ...getOptions(operation.jobId), body: operation.job });
    case 'deleteJob':
      return api.deleteJob(getOptions(operation.jobId));
    case 'processJob':
      return api.processJob(getOptions(operation.jobId));
    case 'startManualScope':
      return api.startManualScope(getOptions(operation.jobId));
    case 'approveJob':
      return api.approveJob({
        ...getOptions(operation.jobId),
        body: { scopeHash: operation.scopeHash },
      });
    case 'putItem':
      return api.putItem({ ...getOptions(operation.item.id), body: operation.item });
    case 'deleteItem':
      return api.deleteItem(getOptions(operation.itemId));
    case 'putItemOrder':
      return api.putItemOrder({
        ...getOptions(operation.jobId),
        body: { itemIds: operation.itemIds, updatedAt: operation.updatedAt },
      });
    case 'putQuote':
      return api.putQuote({ ...getOptions(operation.quote.id), body: operation.quote });
    case 'deleteQuote':
      return api.deleteQuote(getOptions(operation.quoteId));
    case 'putRate':
      return api.putRate({ ...getOptions(operation.rate.id), body: operation.rate });
    case 'deleteRate':
      return api.deleteRate(getOptions(operation.rateId));
    case 'putTemplate':
      return api.putTemplate({ ...getOptions(operation.template.id), body: operation.template });
    case 'deleteTemplate':
      return api.deleteTemplate(getOptions(operation.templateId));
  }
}
