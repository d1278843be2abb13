/** Runs everything that is ready, without advancing the fake clock. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}
