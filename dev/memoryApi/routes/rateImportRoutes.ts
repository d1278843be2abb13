import type { FakeCsvFile } from '@/dev/testing/fakeCsvFiles';
import type { RateImportPreview, RateImportRequest, RateImportResult } from '@/lib/api/generated';
import { createId } from '@/lib/createId';
import { formatAmount } from '@/utils/money';
import { getRateKey } from '@/utils/rateKey';

import { ErrorReply, type RouteContext, type Routes } from '../route';

export const rateImportRoutes: Routes = {
  'POST /rates/import-preview'({ body }: RouteContext<{ file: FakeCsvFile }>): RateImportPreview {
    const { preview } = body.file;
    if ('errorMessage' in preview) throw new ErrorReply(400, 'invalid_input', preview.errorMessage);
    return preview;
  },

  'POST /rates/import'({ account, body }: RouteContext<RateImportRequest>): RateImportResult {
    const result = { addedCount: 0, updatedCount: 0, unchangedCount: 0 };
    const ratesByKey = new Map(account.list('rate').map((rate) => [getRateKey(rate), rate]));
    for (const fields of body.rates) {
      const storedRate = ratesByKey.get(getRateKey(fields));
      if (storedRate?.unitPrice === fields.unitPrice) {
        result.unchangedCount += 1;
        continue;
      }
      result[storedRate ? 'updatedCount' : 'addedCount'] += 1;
      const rate = storedRate ?? { ...fields, id: createId() };
      account.save('rate', rate.id, {
        ...rate,
        unitPrice: fields.unitPrice,
        updatedAt: account.now,
      });
    }
    return result;
  },

  'GET /rates/export'({ account }: RouteContext<undefined>): string {
    const rows = account
      .list('rate')
      .map((rate) => `${rate.trade},${rate.name},${rate.unit},"${formatAmount(rate.unitPrice)}"`);
    return ['Trade,Name,Unit,Price', ...rows].join('\n');
  },
};
