import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../context/ThemeContext';
import { SPACING } from '../theme/tokens';
import { BrandMark } from './BrandMark';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function Header({ title, subtitle, onBack, trailing, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            color="text"
            size={24}
            onPress={() => onBack()}
            style={styles.backButton}
          />
        ) : (
          <BrandMark size={28} />
        )}
        <View style={styles.titles}>
          <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    header: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    backButton: { marginHorizontal: -10 },
    titles: { flex: 1 },
  });
