const DEV_SERVER_PORT = 8000;
const HOST_NAME_PATTERN = /^[a-z0-9.-]+$/i;

export function getApiBaseUrl({ apiHost, isDebugBuild }) {
  if (isDebugBuild) {
    return `http://${apiHost || 'localhost'}:${DEV_SERVER_PORT}`;
  }
  if (!HOST_NAME_PATTERN.test(apiHost ?? '')) {
    throw new Error(`STILLNOTE_API_HOST must be a host name, received "${apiHost}"`);
  }
  return `https://${apiHost}`;
}
