import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Icon, MIN_TOUCH_SIZE, Row, SPACING, Text, Touchable } from '../../../ui';
import { useInteractions } from '../content/interactions-context';
import type { Post } from '../types';
import { useOptimisticLike } from './use-likes';

export function PostActions({ post, onComment }: { post: Post; onComment(): void }): ReactNode {
  const { t, formatNumber } = useLocalization();
  const { haptics } = useServices();
  const { setLike } = useInteractions();
  const { isLiked, likeCount } = useOptimisticLike(post);
  const likeColor = isLiked ? 'danger' : 'textMuted';
  const likeLabel = t(isLiked ? 'feed.post.unlike' : 'feed.post.like');

  function toggleLike(): void {
    haptics.playSelection();
    setLike(post.id, !isLiked);
  }

  return (
    <Row gap={SPACING.lg} style={styles.actions}>
      <Touchable
        label={`${likeLabel}, ${t('feed.post.likeCount', { count: likeCount })}`}
        onPress={toggleLike}
        style={styles.action}
      >
        <Icon icon={HeartIcon} size={22} color={likeColor} weight={isLiked ? 'fill' : 'regular'} />
        <Text variant="label" weight="medium" color={likeColor}>
          {likeCount > 0 ? formatNumber(likeCount) : t('feed.post.like')}
        </Text>
      </Touchable>
      <Touchable
        label={`${t('feed.post.comment')}, ${t('feed.post.commentCount', { count: post.commentCount })}`}
        onPress={onComment}
        style={styles.action}
      >
        <Icon icon={ChatCircleIcon} size={22} color="textMuted" isDirectional />
        <Text variant="label" weight="medium" color="textMuted">
          {post.commentCount > 0 ? formatNumber(post.commentCount) : t('feed.post.comment')}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: 0, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
