import type { ReactNode } from 'react';
import { StyleSheet, Text as InlineText } from 'react-native';
import type { AyahReference, TextSegment } from '../../../domain/quran';
import type { Translation } from '../../../domain/quran-translation';
import { Divider, Row, ScriptureText, SPACING, Text, Touchable, useTheme } from '../../../ui';
import { openReader } from '../open-reader';
import { TranslationText } from '../translations/translation-text';
import { useReferenceFormatter } from '../use-reference-formatter';

const EXCERPT_TEXT_SIZE = 22;

interface ExcerptRowProps {
  reference: AyahReference;
  segments: TextSegment[];
  /** The translation that `segments` come from. Without it they are Quran text. */
  translation?: Translation;
  /** An icon button, beside the row. */
  action?: ReactNode;
}

/** An ayah's reference and part of its text, with the matches highlighted. It opens the reader. */
export function ExcerptRow({
  reference,
  segments,
  translation,
  action,
}: ExcerptRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatNamedReference, formatLocation } = useReferenceFormatter();
  const title = formatNamedReference(reference);
  const matchStyle = { color: colors.accent, backgroundColor: colors.accentSubtle };
  const excerpt = segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <InlineText key={index} testID="search-match" style={matchStyle}>
        {text}
      </InlineText>
    ) : (
      text
    ),
  );
  return (
    <>
      <Row gap={0} style={[styles.row, { paddingEnd: action ? SPACING.xs : SPACING.lg }]}>
        <Touchable
          label={`${title}, ${segments.map(({ text }) => text).join('')}`}
          onPress={() => openReader(reference)}
          style={styles.content}
        >
          <Row style={styles.titles}>
            <Text variant="label" weight="semibold" color="primary">
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatLocation(reference)}
            </Text>
          </Row>
          {translation ? (
            <TranslationText translation={translation} color="text">
              {excerpt}
            </TranslationText>
          ) : (
            <ScriptureText size={EXCERPT_TEXT_SIZE}>{excerpt}</ScriptureText>
          )}
        </Touchable>
        {action}
      </Row>
      <Divider inset={SPACING.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingStart: SPACING.lg },
  content: { flex: 1, gap: SPACING.xs, paddingVertical: 14 },
  titles: { flexWrap: 'wrap', rowGap: 0 },
});
