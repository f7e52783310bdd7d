import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { Text } from './Text';

/** A graphic above a centred title and message, for screens without a list or a card. */
export function CenteredIntro({ graphic, title, titleVariant = 'heading', message, children }) {
  return (
    <View style={styles.intro}>
      <View style={styles.graphic}>{graphic}</View>
      <Text variant={titleVariant} isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  graphic: { marginBottom: SPACING.xs },
});
