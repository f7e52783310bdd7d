import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { LIST_CONTENT_STYLE } from '../../components/Screen';
import { SPACING } from '../../theme/tokens';

// Search results start at the top instead of following the line that was visible.
const NO_POSITION_TRACKING = { disabled: true };

/** A virtualised card of the transcript lines at `lineIndexes`. */
export function LineList({ lineIndexes, renderLine, header, emptyState }) {
  return (
    <FlashList
      data={lineIndexes}
      keyExtractor={String}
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
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
