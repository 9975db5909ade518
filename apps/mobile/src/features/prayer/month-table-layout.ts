import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../ui';

export const COLUMNS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const ROW_HEIGHT = 38;

/** Seven columns share the width of the screen. */
export const CELL_PROPS = {
  variant: 'caption',
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
} as const;

export const tableStyles = StyleSheet.create({
  row: { height: ROW_HEIGHT, marginHorizontal: SPACING.sm, borderRadius: RADIUS.small },
  dateCell: { flex: 1.35, paddingStart: SPACING.sm },
  cell: { flex: 1 },
});
