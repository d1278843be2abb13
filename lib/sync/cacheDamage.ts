/** The names of the server cache's files that were found damaged and must be pulled again. */
export class CacheDamage {
  readonly names = new Set<string>();
  /** Called for each new name. A job's files are read on first use, so that can be in a render. */
  onReport: (() => void) | null = null;

  report(name: string): void {
    if (this.names.has(name)) return;
    this.names.add(name);
    this.onReport?.();
  }
}
