import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

const TRANSPORT_ERROR_CODES = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

/**
 * The only error that an API call rejects with. It holds no request, so logging
 * it cannot reveal a token or clinical text.
 *
 * `code` is the server's error code, or one of 'offline', 'timeout',
 * 'cancelled' and 'unexpected_response'.
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, details = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

export function isConnectionError(error) {
  return error.code === 'offline' || error.code === 'timeout';
}

function createUnexpectedResponseError(status) {
  return new ApiError({
    code: 'unexpected_response',
    message: `Response with status ${status} does not follow the API schema`,
    status,
  });
}

function normalizeError({ response, code, message }) {
  if (!response) {
    return new ApiError({
      code: TRANSPORT_ERROR_CODES[code] ?? 'offline',
      message,
    });
  }
  if (typeof response.data?.code !== 'string') {
    return createUnexpectedResponseError(response.status);
  }
  return new ApiError({ ...response.data, status: response.status });
}

// With responseType 'blob', as in an export, the JSON of an error arrives as a Blob too.
async function parseBlobError(axiosError) {
  const { response } = axiosError;
  if (response?.data?.type === 'application/json') {
    response.data = JSON.parse(await response.data.text());
  }
  throw axiosError;
}

// A captive portal answers with status 200, which must not pass for a saved write.
function rejectHtmlResponse(response) {
  if (response.headers['content-type']?.startsWith('text/html')) {
    throw createUnexpectedResponseError(response.status);
  }
  return response;
}

/**
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | undefined} [options.getToken] Omitted by the web app, which uses a cookie.
 * @param {() => void} [options.onSessionExpired]
 * @param {import('axios').AxiosAdapter} [options.adapter] Replaces the platform's HTTP transport.
 */
export function createApiClient({ baseUrl, getToken, onSessionExpired, adapter }) {
  const apiClient = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });

  function getAuthorization() {
    const token = getToken?.();
    return token ? `Bearer ${token}` : undefined;
  }

  // Synchronous, so a request carries the token of the user who made the call.
  apiClient.interceptors.request.use(
    config => {
      config.headers.Authorization ??= getAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );

  apiClient.interceptors.response.use(null, parseBlobError);
  apiClient.interceptors.response.use(rejectHtmlResponse, axiosError => {
    const error = normalizeError(axiosError);
    const isCurrentSession = axiosError.config?.headers.Authorization === getAuthorization();
    if (error.code === 'session_expired' && isCurrentSession) {
      onSessionExpired?.();
    }
    throw error;
  });

  return apiClient;
}
