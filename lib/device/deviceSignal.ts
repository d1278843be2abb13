/** A boolean state of the phone, such as whether it is online. */
export interface DeviceSignal {
  /** Calls `listener` with the current value and on every change. Returns the unsubscriber. */
  subscribe(listener: (value: boolean) => void): () => void;
}
