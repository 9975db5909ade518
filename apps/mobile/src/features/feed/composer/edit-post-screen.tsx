import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { WithPost } from '../posts/with-post';
import { EditPostForm } from './edit-post-form';

export function EditPostScreen(): ReactNode {
  const { t } = useLocalization();
  return <WithPost title={t('feed.post.edit')}>{(post) => <EditPostForm post={post} />}</WithPost>;
}
