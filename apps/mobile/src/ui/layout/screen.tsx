import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useBottomInset } from './use-bottom-inset';

/** Room for the error message under the focused field. */
const FOCUSED_FIELD_CLEARANCE = 56;

interface ScreenProps extends Omit<ScreenHeaderProps, 'isOnImage'> {
  /** False for content that scrolls by itself, such as a list. It then has no gutters. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. Holds the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header and content that stay clear of the system bars and the keyboard. */
export function Screen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { AvoidingView, AwareScrollView, StickyView } = useServices().keyboardViews;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const background = { backgroundColor: colors.background };
  return (
    <View style={[styles.fill, background, { paddingBottom: bottomInset }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        // The scroll view adds the keyboard's height itself, so it must not also shrink.
        <>
          <AwareScrollView
            bottomOffset={FOCUSED_FIELD_CLEARANCE + (footer ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </AwareScrollView>
          {footer ? (
            <StickyView
              offset={{ opened: bottomInset }}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, background]}
            >
              {footer}
            </StickyView>
          ) : null}
        </>
      ) : (
        <AvoidingView style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </AvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
