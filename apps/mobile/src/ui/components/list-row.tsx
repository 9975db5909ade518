import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../theme/tokens';
import { Icon, type IconSource } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** The current value, at the end of the row. */
  value?: string;
  icon?: IconSource;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  /** Replaces the caret of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const caret = onPress && <Icon icon={CaretRightIcon} size={16} color="textMuted" isDirectional />;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" color="textMuted" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? caret : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable {...touchableProps} label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '40%' },
});
