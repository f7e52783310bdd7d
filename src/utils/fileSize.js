/** '240 KB', '3.1 MB' */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1000));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
