/** Document bytes go straight to a viewer, so callers need the path rather than a response. */
export function getDocumentContentPath(documentId) {
  return `/documents/${documentId}/content`;
}
