/** Returns an idempotency key. It needs to be unique only among one user's writes. */
export function createClientId() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
