import { METRO_URL } from './environment';

/** Metro's first build is slow, so it happens before any test's timeout starts. */
export default async function buildBundle(): Promise<void> {
  const response = await fetch(`${METRO_URL}/dev/index.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build dev/index.ts: ${body.slice(0, 2000)}`);
}
