import { useQuery } from '@tanstack/react-query';
import { Activity, useState } from 'react';
import { fetchSession } from '../../../src/api/auth';
import { apiClient } from '../apiClient';
import { ErrorState } from '../components/ErrorState';
import { PublicPage } from '../components/PublicPage';
import { StartupScreen } from '../components/StartupScreen';
import { CurrentUserContext, SessionIdContext } from '../hooks/useSession';
import { SignInPage } from '../pages/SignIn/SignInPage';
import { SESSION_QUERY_KEY } from '../queryClient';
import { useIdleTimeout } from './useIdleTimeout';

async function fetchSessionOrNull() {
  try {
    return await fetchSession(apiClient);
  } catch (error) {
    if (error.status === 401) {
      return null;
    }
    throw error;
  }
}

/**
 * Shows `children` to a signed-in user. When the session ends they are hidden but keep their
 * state, so that typed text is still there after the same user signs in again.
 */
export function SessionGate({ children }) {
  const sessionQuery = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: fetchSessionOrNull,
    staleTime: Infinity,
  });
  const session = sessionQuery.data;
  const [user, setUser] = useState(null);
  if (session && session.user !== user) {
    setUser(session.user);
  }
  useIdleTimeout(session);

  if (sessionQuery.isPending) {
    return <StartupScreen />;
  }
  if (sessionQuery.isLoadingError) {
    return (
      <PublicPage title="Stillnote" documentTitle="Not connected">
        <ErrorState error={sessionQuery.error} onRetry={() => sessionQuery.refetch()} />
      </PublicPage>
    );
  }
  if (!user) {
    return <SignInPage />;
  }
  return (
    <CurrentUserContext value={user}>
      <SessionIdContext value={session?.sessionId}>
        <Activity mode={session ? 'visible' : 'hidden'}>{children}</Activity>
      </SessionIdContext>
      {!session && (
        <div data-session-ended>
          <SignInPage returningUser={user} />
        </div>
      )}
    </CurrentUserContext>
  );
}
