import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RADIUS, useTheme } from '../../../ui';

/** Marks a poster as a video. */
export function PlayBadge(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
      <Icon icon={PlayIcon} size={26} color="onImage" weight="fill" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
