import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../components/SearchField';
import { VirtualListCard } from '../../components/VirtualListCard';
import { SPACING } from '../../theme/tokens';

/** A fixed search field above a virtualised card of the transcript lines at `lineIndexes`. */
export function LineList({ query, onChangeQuery, lineIndexes, renderLine, header, emptyState }) {
  const listRef = useRef(null);

  function handleChangeQuery(nextQuery) {
    onChangeQuery(nextQuery);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <SearchField
        placeholder="Search the transcript"
        value={query}
        onChangeText={handleChangeQuery}
        style={styles.search}
      />
      <VirtualListCard
        ref={listRef}
        data={lineIndexes}
        keyExtractor={lineIndex => String(lineIndex)}
        renderRow={renderLine}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        hasTopPadding={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.md },
});
