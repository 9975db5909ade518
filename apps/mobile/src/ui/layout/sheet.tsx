import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { DirectionView } from '../components/direction-view';
import { IconButton } from '../components/icon-button';
import { Row } from '../components/row';
import { Text } from '../components/text';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Stays below the content while that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Its content scrolls, and the Android back button closes it. */
export function Sheet({ title, isOpen, onClose, footer, children }: SheetProps): ReactNode {
  const { t, direction } = useLocalization();
  const { colors } = useTheme();
  const { AvoidingView } = useServices().keyboardViews;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const bottomPadding = insets.bottom + SPACING.lg;
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <DirectionView direction={direction} style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <AvoidingView style={styles.fill}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={[styles.fill, { minHeight: insets.top + SPACING.xl }]}
          />
          <View style={[styles.sheet, { backgroundColor: colors.background }]}>
            <Row style={styles.header}>
              <Text role="heading" variant="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={XIcon} size={20} label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? 0 : bottomPadding },
              ]}
            >
              {children}
            </ScrollView>
            {footer ? (
              <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
            ) : null}
          </View>
        </AvoidingView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopStartRadius: 28, borderTopEndRadius: 28 },
  header: {
    paddingStart: SPACING.lg + SPACING.xs,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
