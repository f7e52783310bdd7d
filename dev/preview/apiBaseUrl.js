/** The `api` query parameter lets each end-to-end worker use its own server. */
export const API_BASE_URL =
  new URLSearchParams(window.location.search).get('api') ??
  `http://localhost:${import.meta.env.VITE_API_PORT ?? 8000}`;
