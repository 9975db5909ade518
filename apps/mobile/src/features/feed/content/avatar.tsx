import { Image } from 'expo-image';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { detectScriptLanguage } from '../../../domain/feed';
import { useServices } from '../../../services';
import { Icon, RADIUS, Text, useTheme } from '../../../ui';
import type { Author } from '../types';

const LARGE_SIZE = 56;

interface AvatarProps {
  /** Null for a guest. */
  author: Author | null;
  size?: number;
}

/** The user's photo, over the first character of their name. */
export function Avatar({ author, size = 40 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const [initial] = author?.displayName ?? '';
  const tone = author && author.id.charCodeAt(0) % 2 === 1 ? 'accent' : 'primary';
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Subtle`] },
      ]}
    >
      {initial ? (
        <Text
          variant={size >= LARGE_SIZE ? 'title' : 'body'}
          weight="semibold"
          color={tone}
          language={detectScriptLanguage(initial) ?? undefined}
          maxFontSizeMultiplier={1}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserIcon} size={size / 2} color={tone} weight="duotone" />
      )}
      {author?.avatarUrl ? (
        <Image source={apiUrl + author.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
