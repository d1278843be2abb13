import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import testLogins from '@/dev/testLogins.json';
import * as api from '@/lib/api/generated';
import { createClient, type Client } from '@/lib/api/generated/client';

import { API_URL, getAudioPath } from './environment';

export const TEST_PASSWORD = testLogins[0]?.password ?? '';

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

const getTimestamp = () => new Date().toISOString();

/** An account on the real API, for arranging a test and checking what the server holds. */
export class TestAccount {
  /** The `client` option of the generated functions. */
  readonly client: Client;

  private constructor(
    readonly email: string,
    readonly tokens: api.AuthTokens,
  ) {
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    this.client = createClient({ baseURL: API_URL, throwOnError: true, headers });
  }

  static async signUp(): Promise<TestAccount> {
    const client = createClient({ baseURL: API_URL, throwOnError: true });
    const body = { email: createEmail(), password: TEST_PASSWORD };
    return new TestAccount(body.email, (await api.signUp({ client, body })).data);
  }

  async saveProfile(fields: Partial<api.ProfileRequest> = {}): Promise<void> {
    const body = { name: 'Oak Street Remodeling', ...fields, updatedAt: getTimestamp() };
    await api.putProfile({ client: this.client, body });
  }

  async createRate(fields: Omit<api.RateRequest, 'updatedAt'>): Promise<api.Rate> {
    const body = { ...fields, updatedAt: getTimestamp() };
    return (await api.putRate({ ...this.getOptions(randomUUID()), body })).data;
  }

  /** With `items`, the job is in review. Without, it has not been recorded. */
  async createJob(
    fields: Partial<api.JobRequest> = {},
    items?: Partial<api.ScopeItemRequest>[],
  ): Promise<string> {
    const jobId = randomUUID();
    const customer = { customerName: 'Dana Ortiz', customerEmail: createEmail() };
    const times = { createdAt: getTimestamp(), updatedAt: getTimestamp() };
    await api.putJob({ ...this.getOptions(jobId), body: { ...customer, ...times, ...fields } });
    if (items) await api.startManualScope(this.getOptions(jobId));
    for (const [sortOrder, item] of (items ?? []).entries()) {
      const defaults = { area: 'Kitchen', trade: 'Painting', description: 'Paint walls' };
      const body = { ...defaults, jobId, sortOrder, updatedAt: getTimestamp(), ...item };
      await api.putItem({ ...this.getOptions(randomUUID()), body });
    }
    return jobId;
  }

  /** Starts real processing. Poll `getJob` for the result. */
  async uploadRecording(jobId: string, audio: string | Blob): Promise<void> {
    const file =
      typeof audio === 'string' ? new Blob([await readFile(getAudioPath(audio))]) : audio;
    await api.uploadRecording({
      ...this.getOptions(jobId),
      body: { recordingId: randomUUID(), file },
    });
  }

  async getJob(jobId: string): Promise<api.JobDetail> {
    return (await api.getJob(this.getOptions(jobId))).data;
  }

  async listItems(jobId: string): Promise<api.ScopeItem[]> {
    return (await api.listJobItems(this.getOptions(jobId))).data;
  }

  async approveJob(jobId: string): Promise<void> {
    const { scopeHash } = await this.getJob(jobId);
    await api.approveJob({ ...this.getOptions(jobId), body: { scopeHash } });
  }

  /** Returns the options of a generated function whose route has this `id`. */
  getOptions(id: string): { client: Client; path: { id: string } } {
    return { client: this.client, path: { id } };
  }
}
