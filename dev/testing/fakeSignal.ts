import type { DeviceSignal } from '@/lib/device/deviceSignal';

export class FakeSignal implements DeviceSignal {
  private readonly listeners = new Set<(value: boolean) => void>();
  value = true;

  subscribe(listener: (value: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}
