import type { ReactNode } from 'react';
import { Card, SPACING } from '../../../ui';
import { ContentHeader } from '../content/content-header';
import { ModerationNotice } from '../content/moderation-notice';
import { UserText } from '../content/user-text';
import { ImageGrid } from '../media/image-grid';
import { PostVideo } from '../media/post-video';
import type { Post } from '../types';
import { PostActions } from './post-actions';
import { PostExcerpt } from './post-excerpt';

interface PostCardProps {
  post: Post;
  /** Shows the whole text, in place of an excerpt that opens the post. */
  isExpanded?: boolean;
  onComment(): void;
}

export function PostCard({ post, isExpanded = false, onComment }: PostCardProps): ReactNode {
  return (
    <Card role="article" style={{ paddingTop: SPACING.md }}>
      <ContentHeader content={post} />
      <ModerationNotice content={post} />
      {post.text !== '' &&
        (isExpanded ? <UserText text={post.text} selectable /> : <PostExcerpt post={post} />)}
      {post.status === 'visible' && (
        <>
          {post.mediaType === 'image' && <ImageGrid images={post.media} />}
          {post.mediaType === 'video' && <PostVideo post={post} />}
          <PostActions post={post} onComment={onComment} />
        </>
      )}
    </Card>
  );
}
