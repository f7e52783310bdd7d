import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../theme/tokens';

// Search results start at the top instead of following the line that was visible.
const NO_POSITION_TRACKING = { disabled: true };
const CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingTop: 0 };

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
      <FlashList
        ref={listRef}
        data={lineIndexes}
        keyExtractor={lineIndex => String(lineIndex)}
        renderItem={({ item: lineIndex, index }) => (
          <ListCell isFirst={index === 0} isLast={index === lineIndexes.length - 1}>
            {renderLine(lineIndex)}
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={NO_POSITION_TRACKING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.md },
});
