import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { PostThread } from '../comments/post-thread';
import { WithPost } from './with-post';

export function PostScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <WithPost title={t('feed.post.title')}>
      {(post) => <PostThread key={post.id} post={post} />}
    </WithPost>
  );
}
