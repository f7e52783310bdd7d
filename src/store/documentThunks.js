import { getDocumentContentPath } from '../api/documents';
import { selectSession, sessionExpired } from './auth/authSlice';

/** Resolves to the URI of a temporary file, which the caller must remove. */
export function downloadDocument({ id, mimeType }) {
  return async (dispatch, getState, { apiBaseUrl, documentFiles }) => {
    const { token } = selectSession(getState());
    try {
      return await documentFiles.download({
        url: apiBaseUrl + getDocumentContentPath(id),
        headers: { Authorization: `Bearer ${token}` },
        mimeType,
      });
    } catch (error) {
      if (error.status === 401 && token === selectSession(getState())?.token) {
        dispatch(sessionExpired());
      }
      throw error;
    }
  };
}
