/** Rejects when `promise` has not settled within `timeoutMs`. The work itself is not cancelled. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`no result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
