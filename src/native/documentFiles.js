import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const FILE_SCHEME = 'file://';
const DOWNLOAD_TIMEOUT_MS = 30_000;
// React Native's image loader on iOS treats a file with no extension as a bundled PNG.
const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/gif': 'gif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

const { fs } = ReactNativeBlobUtil;

// Neither platform backs up the cache directory.
function getDirectoryPath() {
  return `${fs.dirs.CacheDir}/documents`;
}

async function removePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function download({ url, headers, mimeType }) {
  const path = `${getDirectoryPath()}/${createUuid()}.${FILE_EXTENSIONS[mimeType] ?? 'bin'}`;
  try {
    const response = await ReactNativeBlobUtil.config({
      path,
      timeout: DOWNLOAD_TIMEOUT_MS,
      // A redirect would take the bearer token to another host.
      followRedirect: false,
    }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status !== 200) {
      throw Object.assign(new Error(`Document download returned status ${status}`), { status });
    }
    return `${FILE_SCHEME}${path}`;
  } catch (error) {
    await removePath(path);
    throw error;
  }
}

export const documentFiles = {
  download,
  remove: uri => removePath(uri.slice(FILE_SCHEME.length)),
  removeAll: () => removePath(getDirectoryPath()),
};
