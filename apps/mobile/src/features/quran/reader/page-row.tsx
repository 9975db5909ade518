import { Fragment, type ReactNode } from 'react';
import { Text as InlineText, StyleSheet, View } from 'react-native';
import {
  formatAyahReference,
  formatAyahWithMarker,
  listAyahNumbers,
  MAX_TEXT_SIZE,
} from '../../../domain/quran';
import { bookmarksTable, useRows } from '../../../store';
import { ScriptureText, SPACING, useTheme } from '../../../ui';
import { getHighlightColor, type PassageRowProps } from './passage-row-props';

/** A page's ayahs as one paragraph. A press on an ayah opens its actions. */
export function PageRow({
  passage,
  textSize,
  onSelectAyah,
  ...highlights
}: PassageRowProps): ReactNode {
  const { colors } = useTheme();
  const bookmarks = useRows(bookmarksTable);
  return (
    <View style={styles.row}>
      <ScriptureText
        size={textSize}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SIZE / textSize}
      >
        {listAyahNumbers(passage).map((ayah) => {
          const reference = { surah: passage.surah, ayah };
          const isBookmarked = bookmarks.has(formatAyahReference(reference));
          return (
            <Fragment key={ayah}>
              {ayah > passage.firstAyah && ' '}
              <InlineText
                role="link"
                onPress={() => onSelectAyah(ayah)}
                style={{
                  color: isBookmarked ? colors.accent : colors.text,
                  backgroundColor: getHighlightColor(ayah, highlights, colors),
                }}
              >
                {formatAyahWithMarker(reference)}
              </InlineText>
            </Fragment>
          );
        })}
      </ScriptureText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
});
