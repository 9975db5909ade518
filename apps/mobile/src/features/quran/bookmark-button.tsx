import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactNode } from 'react';
import type { AyahReference } from '../../domain/quran';
import { useLocalization } from '../../i18n';
import { IconButton } from '../../ui';
import { useReferenceFormatter } from './use-reference-formatter';

interface BookmarkButtonProps {
  reference: AyahReference;
  isBookmarked: boolean;
  onPress(): void;
}

export function BookmarkButton({
  reference,
  isBookmarked,
  onPress,
}: BookmarkButtonProps): ReactNode {
  const { t } = useLocalization();
  const { formatReference } = useReferenceFormatter();
  return (
    <IconButton
      icon={BookmarkSimpleIcon}
      size={20}
      color={isBookmarked ? 'accent' : 'textMuted'}
      weight={isBookmarked ? 'fill' : 'regular'}
      label={t(`quran.bookmarks.${isBookmarked ? 'remove' : 'add'}`, {
        reference: formatReference(reference),
      })}
      onPress={onPress}
    />
  );
}
