/** Settles as `promise` does, or rejects after `timeoutMs`. The underlying work is not cancelled. */
export function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutError = new Error(`no response in ${timeoutMs} ms`),
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
