import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '../../i18n';
import { IconButton } from '../components/icon-button';
import { Row } from '../components/row';
import { Text } from '../components/text';
import { SPACING } from '../theme/tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and no back button. */
  isTabRoot?: boolean;
  /** Draws the header in white, over a sky. */
  isOnImage?: boolean;
  /** Icon buttons or a badge, at the end of the header. */
  actions?: ReactNode;
}

/** Returns to the previous screen, or to Home if a link opened this one directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({
  title,
  subtitle,
  isTabRoot = false,
  isOnImage = false,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const color = isOnImage ? 'onImage' : 'text';
  return (
    <Row gap={0} style={[styles.header, { marginTop: insets.top }, isTabRoot && styles.tabRoot]}>
      {!isTabRoot && (
        <IconButton
          icon={CaretLeftIcon}
          color={color}
          isDirectional
          label={t('common.back')}
          onPress={navigateBack}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTabRoot ? 'title' : 'heading'}
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={isOnImage ? 'onImage' : 'textMuted'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.xs },
  tabRoot: { minHeight: 64, paddingStart: SPACING.lg },
  titles: { flex: 1 },
});
