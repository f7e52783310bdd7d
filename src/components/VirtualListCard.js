import { FlashList } from '@shopify/flash-list';

import { ListCell } from './ListCell';
import { LIST_CONTENT_STYLE } from './Screen';

// New data, such as search results, starts at the top instead of following the visible row.
const NO_POSITION_TRACKING = { disabled: true };
const UNPADDED_CONTENT_STYLE = { ...LIST_CONTENT_STYLE, paddingTop: 0 };

/** A `ListCard` for long data, which fills a `Screen` that is not scrollable. */
export function VirtualListCard({ data, renderRow, hasTopPadding = true, ...listProps }) {
  return (
    <FlashList
      data={data}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={hasTopPadding ? LIST_CONTENT_STYLE : UNPADDED_CONTENT_STYLE}
      {...listProps}
    />
  );
}
