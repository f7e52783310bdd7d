import Bookmark from 'lucide-react-native/icons/bookmark';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { TranscriptLine } from '../Session/TranscriptLine';

export function QuotableLine({ line, isAttached, isBookmarked, onPress }) {
  const { colors } = useTheme();
  const checkIcon = isAttached ? (
    <CircleCheck size={22} color={colors.primary} />
  ) : (
    <Circle size={22} color={colors.textSecondary} strokeWidth={1.5} />
  );
  return (
    <Touchable role="checkbox" aria-checked={isAttached} aria-label={line.text} onPress={onPress}>
      <TranscriptLine
        line={line}
        trailing={checkIcon}
        style={isAttached && { backgroundColor: colors.primaryContainer }}
      >
        {isBookmarked && <Badge label="Bookmarked" icon={Bookmark} />}
      </TranscriptLine>
    </Touchable>
  );
}
