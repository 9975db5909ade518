import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { removeAvatar, replaceAvatar } from '../../tasks/feed/avatar';
import { Icon, ListCard, ListRow, RADIUS, Sheet, Touchable, useTheme } from '../../ui';
import { useSession } from '../account';
import { useRunRequest, useShowError } from '../api';
import { Avatar } from './content/avatar';
import { FEED_KEYS } from './query-cache';

/** The signed-in user's photo, which they press to add, change or remove it. */
export function AvatarEditor(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const services = useServices();
  const store = useStore();
  const user = useSession();
  const queryClient = useQueryClient();
  const runRequest = useRunRequest();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const saveMutation = useMutation({
    mutationFn: (pickedUri: string | null) =>
      pickedUri ? replaceAvatar({ services, store }, pickedUri) : removeAvatar({ services, store }),
    onMutate: () => setIsMenuOpen(false),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: FEED_KEYS.all }),
    onError: useShowError(),
  });

  // The menu stays open meanwhile: iOS cannot present the picker from a modal that is closing.
  const pickAvatar = (): void =>
    runRequest(async () => {
      const [image] = await services.mediaPicker.pickMedia('avatar', 1);
      if (image) saveMutation.mutate(image.uri);
    });

  const confirmRemoval = (): void =>
    runRequest(async () => {
      const isConfirmed = await services.dialogs.requestConfirmation({
        title: t('feed.avatar.removeTitle'),
        confirmLabel: t('feed.avatar.remove'),
        cancelLabel: t('common.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) saveMutation.mutate(null);
    });

  if (!user) return null;
  return (
    <>
      <Touchable
        label={t(user.avatarUrl ? 'feed.avatar.change' : 'feed.avatar.add')}
        disabled={saveMutation.isPending}
        aria-busy={saveMutation.isPending}
        onPress={user.avatarUrl ? () => setIsMenuOpen(true) : pickAvatar}
      >
        <Avatar author={user} size={72} />
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          {saveMutation.isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon icon={PencilSimpleIcon} size={16} color="primary" weight="fill" />
          )}
        </View>
      </Touchable>
      <Sheet
        title={t('feed.avatar.title')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      >
        <ListCard>
          <ListRow
            icon={ImageIcon}
            title={t('feed.avatar.choose')}
            trailing={null}
            onPress={pickAvatar}
          />
          <ListRow
            icon={TrashIcon}
            tone="danger"
            title={t('feed.avatar.remove')}
            trailing={null}
            onPress={confirmRemoval}
          />
        </ListCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
