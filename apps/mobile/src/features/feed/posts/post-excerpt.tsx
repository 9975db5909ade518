import type { ReactNode } from 'react';
import { createExcerpt } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { Text, Touchable } from '../../../ui';
import { UserText } from '../content/user-text';
import { openPost } from '../navigation';
import type { Post } from '../types';

const MAX_EXCERPT_LENGTH = 280;
const MAX_EXCERPT_LINE_COUNT = 8;

/** The start of a post's text. Pressing it opens the post. */
export function PostExcerpt({ post }: { post: Post }): ReactNode {
  const { t } = useLocalization();
  const excerpt = createExcerpt(post.text, MAX_EXCERPT_LENGTH, MAX_EXCERPT_LINE_COUNT);
  const text = excerpt === null ? post.text : `${excerpt}…`;
  return (
    <Touchable
      label={text}
      accessibilityHint={t('feed.post.readMore')}
      onPress={() => openPost(post.id)}
    >
      <UserText text={text} />
      {excerpt !== null && (
        <Text variant="label" weight="semibold" color="primary">
          {t('feed.post.readMore')}
        </Text>
      )}
    </Touchable>
  );
}
