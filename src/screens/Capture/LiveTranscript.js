import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/tokens';
import { LiveLineList } from './LiveLineList';

function getPlaceholder({ isHidden, isEmpty, status }) {
  if (isHidden) {
    return status === 'listening'
      ? 'The transcript is hidden. Stillnote is still listening.'
      : 'The transcript is hidden.';
  }
  return isEmpty
    ? 'Words appear here as they’re spoken. Tap a line to bookmark it for quoting.'
    : null;
}

export function LiveTranscript({ note, lines, partial, status, isHidden, onToggleHidden }) {
  const placeholder = getPlaceholder({ isHidden, isEmpty: lines.length === 0 && !partial, status });

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Live transcript"
        trailing={
          <TextButton
            label={isHidden ? 'Show' : 'Hide'}
            accessibilityLabel={isHidden ? 'Show transcript' : 'Hide transcript'}
            icon={isHidden ? Eye : EyeOff}
            onPress={onToggleHidden}
          />
        }
      />
      {placeholder ? (
        <Card style={styles.placeholder}>
          <Text color="textSecondary" isCentered>
            {placeholder}
          </Text>
        </Card>
      ) : (
        <Card style={styles.card}>
          <View style={StyleSheet.absoluteFill}>
            <LiveLineList
              noteId={note.id}
              lines={lines}
              bookmarks={note.bookmarks}
              partial={partial}
            />
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, marginTop: -SPACING.sm },
  placeholder: { paddingVertical: SPACING.xl },
  card: { flexGrow: 1, minHeight: 120, overflow: 'hidden' },
});
