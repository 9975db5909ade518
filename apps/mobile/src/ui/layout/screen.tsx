import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useBottomInset } from './use-bottom-inset';

/** Room for a field's error message and the footer between the field and the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 120;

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
  const { AvoidingView, AwareScrollView } = useServices().keyboardViews;
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom: bottomInset }]}>
      <AvoidingView style={styles.fill}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <AwareScrollView
            bottomOffset={FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </AwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </AvoidingView>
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
