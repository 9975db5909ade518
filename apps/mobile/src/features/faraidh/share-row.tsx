import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { Badge, RADIUS, Row, SPACING, Text, useTheme } from '../../ui';
import { getShareColor } from './share-colors';
import type { ShareExplanation } from './share-explanations';

const DOT_SIZE = 10;
const INDENT = DOT_SIZE + SPACING.sm;
/** A source must not wrap between its name and its number. */
const LAST_SPACE = / (?=\S+$)/;
const NO_BREAK_SPACE = '\u00a0';

export function ShareRow({ explanation }: { explanation: ShareExplanation }): ReactNode {
  const { t } = useLocalization();
  const theme = useTheme();
  const { group, title, share, reasons } = explanation;
  return (
    <View accessible role="listitem" style={styles.row}>
      <Row style={styles.heading}>
        <View
          style={[
            styles.dot,
            { backgroundColor: share ? getShareColor(group, theme) : theme.colors.border },
          ]}
        />
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
        <Badge
          label={share?.fraction ?? t('faraidh.noShare')}
          tone={share ? 'primary' : 'accent'}
        />
        {share && (
          <Text weight="semibold" align="end" isTabular style={styles.amount}>
            {share.amount}
          </Text>
        )}
      </Row>
      <View style={styles.details}>
        {share?.perPerson ? (
          <Text variant="label" weight="medium">
            {share.perPerson}
          </Text>
        ) : null}
        {reasons.map(({ text, source }) => (
          <Text key={text} variant="label" color="textMuted">
            {text}{' '}
            {source && (
              <Text variant="label" weight="medium" color="primary">
                {t(`faraidh.sources.${source}`).replace(LAST_SPACE, NO_BREAK_SPACE)}
              </Text>
            )}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flexWrap: 'wrap', rowGap: SPACING.xs, paddingStart: INDENT },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginStart: -INDENT, borderRadius: RADIUS.pill },
  title: { maxWidth: '100%' },
  amount: { flexGrow: 1 },
  details: { gap: SPACING.xs, paddingStart: INDENT },
});
