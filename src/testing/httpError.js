/** Thrown by a route of the fake API to answer with an error body. */
export function createHttpError(status, code, details) {
  const message = `Fake API answered ${status} ${code}`;
  return Object.assign(new Error(message), { status, body: { code, message, details } });
}
