import { z } from 'zod';

import type { Job } from '@/types/records';

import { optionalEmailSchema } from './email';
import { createOptionalTextSchema, createTextSchema } from './textSchema';

const MAX_NAME_LENGTH = 200;
const MAX_ADDRESS_LENGTH = 500;

const customerNameSchema = createTextSchema(MAX_NAME_LENGTH);

/** A job started with "Record now" may stay without a customer name until it is sent. */
export const jobDetailsSchema = z.object({
  customerName: customerNameSchema,
  customerEmail: optionalEmailSchema,
  siteAddress: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  templateId: z.string().nullable(),
});

export const namedJobDetailsSchema = jobDetailsSchema.extend({
  customerName: customerNameSchema.min(1, 'Customer name required'),
});

export type JobDetailsInput = z.input<typeof jobDetailsSchema>;
export type JobDetailsOutput = z.output<typeof jobDetailsSchema>;

export function getJobDetailsInput(job?: Job): JobDetailsInput {
  return {
    customerName: job?.customerName ?? '',
    customerEmail: job?.customerEmail ?? '',
    siteAddress: job?.siteAddress ?? '',
    templateId: job?.templateId ?? null,
  };
}

export function getJobTitle(job: Pick<Job, 'customerName'>): string {
  return job.customerName || 'Unnamed job';
}
