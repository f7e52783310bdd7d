import { useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { VirtualListCard } from '../../components/VirtualListCard';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';
import { ClientRow } from './ClientRow';
import { createClientIndex, searchClients } from './clientSearch';

export function ClientList({ clients, banner, onRefresh }) {
  const navigation = useNavigation();
  const now = useNow();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const listRef = useRef(null);
  const [query, setQuery] = useState('');

  const clientIndex = useMemo(() => createClientIndex(clients), [clients]);
  const matches = useMemo(() => searchClients(clientIndex, query), [clientIndex, query]);

  const openClientFile = useCallback(
    clientId => {
      Keyboard.dismiss();
      navigation.navigate('ClientFile', { clientId });
    },
    [navigation],
  );

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToTop();
  }

  return (
    <>
      <View style={styles.controls}>
        {banner}
        <SearchField value={query} onChangeText={changeQuery} placeholder="Search by name" />
      </View>
      <VirtualListCard
        {...pullToRefresh}
        ref={listRef}
        data={matches}
        keyExtractor={client => client.id}
        hasTopPadding={false}
        ListEmptyComponent={
          <EmptyState
            icon={UserSearch}
            title="No matching clients"
            message="Check the spelling, or try part of the name."
          />
        }
        renderRow={client => <ClientRow client={client} now={now} onOpen={openClientFile} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
});
