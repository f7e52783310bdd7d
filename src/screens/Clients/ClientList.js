import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ListCell } from '../../components/ListCell';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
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
      <FlashList
        {...pullToRefresh}
        ref={listRef}
        data={matches}
        keyExtractor={client => client.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={UserSearch}
            title="No matching clients"
            message="Check the spelling, or try part of the name."
          />
        }
        renderItem={({ item: client, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <ClientRow client={client} now={now} onOpen={openClientFile} />
          </ListCell>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  list: { ...LIST_CONTENT_STYLE, paddingTop: 0 },
});
