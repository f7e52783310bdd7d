import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../context/ThemeContext';
import { SIZES, SPACING } from '../theme/tokens';
import { CrisisButton } from './CrisisButton';
import { ScreenFooter } from './ScreenFooter';

const FLOATING_BUTTON_CLEARANCE = SIZES.crisisButton + 2 * SPACING.lg;

/** Content padding for a list that fills a screen and scrolls clear of the crisis button. */
export const LIST_CONTENT_STYLE = { padding: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE };

/** The frame of every screen: safe areas, keyboard avoidance and the crisis button. */
export function Screen({
  header,
  footer,
  footerAccessory,
  isScrollable = true,
  isCentered = false,
  refreshControl,
  scrollRef,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  // A tab navigator draws its own header and bar, which already cover the safe areas.
  const isInTabs = tabBarHeight !== undefined;
  const topInset = header || isInTabs ? 0 : insets.top;
  const bottomInset = isInTabs ? 0 : insets.bottom;

  const footerView = footer ? (
    <ScreenFooter
      accessory={footerAccessory}
      bottomInset={bottomInset}
      isPlain={!header}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </ScreenFooter>
  ) : null;
  const floatingButton = footer ? null : (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight ?? insets.bottom }}
      style={[styles.floatingButton, { bottom: bottomInset + SPACING.md }]}
    >
      <CrisisButton />
    </KeyboardStickyView>
  );

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      {header}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            bottomOffset={footer ? footerHeight : FLOATING_BUTTON_CLEARANCE}
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              isCentered && styles.centeredContent,
              !footer && { paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottomInset}
          style={styles.body}
        >
          <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
      {floatingButton}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
    centeredContent: { justifyContent: 'center' },
    floatingButton: { position: 'absolute', right: SPACING.lg },
  });
