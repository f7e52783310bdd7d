import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../context/ThemeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { SIZES, SPACING } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { CrisisButton } from './CrisisButton';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function Dialog({ title, message, icon, tone, actions, cancelLabel = 'Cancel', onClose }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useHardwareBack(() => onClose(null));

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Pressable aria-hidden onPress={() => onClose(null)} style={StyleSheet.absoluteFill} />
        <Card role="dialog" aria-label={title} style={styles.card}>
          {icon && <IconTile icon={icon} tone={tone} size={52} />}
          <Text variant="title">{title}</Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            {actions.map(({ value, ...button }) => (
              <Button key={button.label} {...button} onPress={() => onClose(value)} />
            ))}
            <Button label={cancelLabel} variant="outline" onPress={() => onClose(null)} />
          </View>
        </Card>
      </ScrollView>
      <CrisisButton style={[styles.crisisButton, { bottom: insets.bottom + 10 }]} />
    </Animated.View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: SPACING.lg,
      paddingBottom: SIZES.crisisButton + SPACING.xl,
    },
    card: { alignSelf: 'center', width: '100%', maxWidth: 420, padding: 20 },
    actions: { gap: SPACING.sm, marginTop: SPACING.xs },
    crisisButton: { position: 'absolute', right: SPACING.lg },
  });
