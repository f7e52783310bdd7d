/** Resolves to false while nothing answers at `apiUrl`. */
export function isApiReady(apiUrl) {
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}
