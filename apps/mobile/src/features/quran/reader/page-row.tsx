import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAyahNumbers, MAX_TEXT_SIZE } from '../../../domain/quran';
import { ScriptureText, SPACING, useTheme } from '../../../ui';
import { PageAyah } from './page-ayah';
import { getHighlightColor, type PassageRowProps } from './passage-row-props';

/** A page's ayahs as one paragraph. A press on an ayah opens its actions. */
export function PageRow({
  passage,
  textSize,
  onSelectAyah,
  ...highlights
}: PassageRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ScriptureText
        size={textSize}
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SIZE / textSize}
      >
        {listAyahNumbers(passage).map((ayah) => (
          <Fragment key={ayah}>
            {ayah > passage.firstAyah && ' '}
            <PageAyah
              reference={{ surah: passage.surah, ayah }}
              backgroundColor={getHighlightColor(ayah, highlights, colors)}
              onPress={() => onSelectAyah(ayah)}
            />
          </Fragment>
        ))}
      </ScriptureText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
});
