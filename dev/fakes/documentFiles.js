/** @param downloadFile resolves a download request to the URI of the downloaded file */
export function createFakeDocumentFiles(downloadFile) {
  const uris = new Set();
  return {
    service: {
      async download(request) {
        const uri = await downloadFile(request);
        uris.add(uri);
        return uri;
      },
      async remove(uri) {
        uris.delete(uri);
      },
      removeAll: async () => uris.clear(),
    },
    controls: { getDocumentUris: () => [...uris] },
  };
}
