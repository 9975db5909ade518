import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Passage } from '../../../domain/quran';
import { useLocalization } from '../../../i18n';
import { Badge, Divider, Row, SPACING, Text, useTheme } from '../../../ui';

interface PassageFrameProps {
  passage: Passage;
  hasDivider: boolean;
  children: ReactNode;
}

/** Marks the start of a juz above a passage, and the end of a page below it. */
export function PassageFrame({ passage, hasDivider, children }: PassageFrameProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colors.border }]} />;
  return (
    <View testID={`passage-${passage.firstAyah}`}>
      {passage.startedJuz !== null && (
        <Row style={styles.juz}>
          <Badge tone="accent" label={t('quran.juz', { number: passage.startedJuz })} />
        </Row>
      )}
      {children}
      {passage.endsPage ? (
        <Row gap={SPACING.md} style={styles.pageEnd}>
          {line}
          <Text variant="caption" color="textMuted">
            {t('quran.page', { number: passage.page })}
          </Text>
          {line}
        </Row>
      ) : (
        hasDivider && <Divider />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  juz: { justifyContent: 'center', paddingVertical: SPACING.sm },
  pageEnd: { paddingVertical: SPACING.sm },
  line: { flex: 1, height: 1 },
});
