import { FlashList } from '@shopify/flash-list';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { memo, useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { toggleBookmark } from '../../store/notes';
import { SPACING } from '../../theme/tokens';
import { isLineQuotable } from '../../utils/risk';
import { TranscriptLine } from '../Session/TranscriptLine';

const FOLLOW_DISTANCE = 48;
const NO_POSITION_TRACKING = { disabled: true };

/** The virtualised transcript. It follows the newest line until the counsellor scrolls up. */
export const LiveLineList = memo(function LiveLineListContent({
  noteId,
  lines,
  bookmarks,
  partial,
}) {
  const listRef = useRef(null);
  const isFollowingRef = useRef(true);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const { offset, contentHeight } = lastScrollRef.current;
    // The offset also drops when the list replaces its estimated row heights with measured ones.
    const isScrollingUp = contentOffset.y < offset && contentSize.height === contentHeight;
    if (distanceToEnd <= FOLLOW_DISTANCE) {
      isFollowingRef.current = true;
    } else if (isScrollingUp) {
      isFollowingRef.current = false;
    }
    lastScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
  }

  function followNewestLine() {
    if (isFollowingRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  const renderLine = useCallback(
    ({ item: line, index }) => (
      <BookmarkableLine
        noteId={noteId}
        line={line}
        lineIndex={index}
        isBookmarked={bookmarks.includes(index)}
      />
    ),
    [noteId, bookmarks],
  );

  return (
    <FlashList
      ref={listRef}
      data={lines}
      renderItem={renderLine}
      ListFooterComponent={
        partial && <TranscriptLine line={partial} isMuted style={styles.partial} />
      }
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      onScroll={handleScroll}
      onContentSizeChange={followNewestLine}
      onLayout={followNewestLine}
      nestedScrollEnabled
      contentContainerStyle={styles.content}
    />
  );
});

function BookmarkableLine({ noteId, line, lineIndex, isBookmarked }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();

  if (!isLineQuotable(line)) {
    return <TranscriptLine line={line} />;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBookmarked}
      aria-label={`Bookmark: ${line.text}`}
      onPress={() => dispatch(toggleBookmark({ noteId, lineIndex }))}
    >
      <TranscriptLine
        line={line}
        trailing={<BookmarkCheck size={18} color={isBookmarked ? colors.primary : 'transparent'} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  // Matches the bookmark's column, so that a partial does not rewrap when it becomes a line.
  partial: { paddingRight: 40 },
});
