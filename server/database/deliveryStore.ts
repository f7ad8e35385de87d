export interface DeliveryStore {
  /**
   * Calls `deliver` unless `key` is recorded, and records `key` if it resolves. Calls with the same
   * `key` run one after another, so a call resolves only when the delivery has happened.
   */
  deliverOnce(key: string, deliver: () => Promise<void>): Promise<void>;
  /** Deletes the keys recorded before `cutoff`. */
  pruneDeliveries(cutoff: Date): Promise<void>;
  close(): Promise<void>;
}
