import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { LastUpdatedBanner } from '../../components/LastUpdatedBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UncachedState } from '../../components/UncachedState';
import { WebAppButton } from '../../components/WebAppButton';
import { useCacheRequest } from '../../hooks/useCacheRequest';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import {
  CLIENT_LIST_KEY,
  selectClientListUpdatedAt,
  selectClients,
} from '../../store/cache/cacheSlice';
import { refreshClientList } from '../../store/cache/cacheThunks';
import { ClientList } from './ClientList';

export function ClientsScreen() {
  const dispatch = useDispatch();
  const clients = useSelector(selectClients);
  const updatedAt = useSelector(selectClientListUpdatedAt);
  const request = useCacheRequest(CLIENT_LIST_KEY);
  const refresh = useCallback(() => dispatch(refreshClientList()), [dispatch]);
  useRefreshOnFocus(refresh);

  const activeCount = useMemo(
    () => clients.filter(client => client.status === 'active').length,
    [clients],
  );

  if (updatedAt === undefined) {
    return (
      <Screen header={<Header title="Clients" />}>
        <UncachedState subject="Your client list" request={request} onRetry={refresh} />
      </Screen>
    );
  }

  const banner = (
    <LastUpdatedBanner errorCode={request.errorCode} updatedAt={updatedAt} onRetry={refresh} />
  );

  if (clients.length === 0) {
    return (
      <Screen header={<Header title="Clients" />}>
        {banner}
        <EmptyState
          icon={Users}
          title="No clients yet"
          message="Add or import clients in the Stillnote web app, and they will appear here."
        >
          <WebAppButton />
        </EmptyState>
      </Screen>
    );
  }

  const count = (
    <Text variant="secondary" maxFontSizeMultiplier={1.3}>
      {activeCount} active
    </Text>
  );
  return (
    <Screen header={<Header title="Clients" trailing={count} />} isScrollable={false}>
      <ClientList clients={clients} banner={banner} onRefresh={refresh} />
    </Screen>
  );
}
