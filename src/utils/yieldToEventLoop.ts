/** Resolves in a later task, so that touches and renders are handled between the batches of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
