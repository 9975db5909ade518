import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../i18n';
import { Button, navigateBack, Row, SPACING } from '../../ui';

interface PagerButtonsProps {
  index: number;
  pageCount: number;
  onChangeIndex(index: number): void;
}

/** Previous and Next. On the last page, Next becomes Done and leaves the screen. */
export function PagerButtons({ index, pageCount, onChangeIndex }: PagerButtonsProps): ReactNode {
  const { t } = useLocalization();
  const isLastPage = index === pageCount - 1;
  return (
    <Row style={styles.row}>
      <Button
        label={t('library.previous')}
        variant="secondary"
        isDisabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
        style={styles.button}
      />
      <Button
        label={isLastPage ? t('common.done') : t('library.next')}
        onPress={isLastPage ? navigateBack : () => onChangeIndex(index + 1)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
