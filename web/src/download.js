// Revoking the URL at once cancels the download in Safari.
const OBJECT_URL_LIFETIME_MS = 60 * 1000;

export function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
