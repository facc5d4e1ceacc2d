export interface Connectivity {
  isOnline(): Promise<boolean>;
  /**
   * Calls `listener` when the network changes, which can repeat the same value.
   *
   * @returns A function that removes `listener`.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
