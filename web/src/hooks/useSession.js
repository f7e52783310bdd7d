import { useMutation } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { submitLogout } from '../../../src/api/auth';
import { apiClient } from '../apiClient';
import { getErrorMessage } from '../errors';
import { showError } from '../notifications';

export const CurrentUserContext = createContext(null);

/** Undefined on a public page, and while the session has ended. */
export const SessionIdContext = createContext(undefined);

export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

/** Loads the app afresh, which drops every record that the page holds in memory. */
export function restartApp() {
  window.location.replace(import.meta.env.BASE_URL);
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => submitLogout(apiClient),
    onSuccess: restartApp,
    onError: error => showError(getErrorMessage(error)),
  });
}
