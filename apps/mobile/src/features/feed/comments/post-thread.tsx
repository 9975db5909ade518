import { readData } from '@islamic-all-one/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Banner,
  Button,
  ListSkeleton,
  navigateBack,
  Screen,
  SPACING,
  Text,
  useDiscardGuard,
} from '../../../ui';
import { useRequireSignIn, useSession } from '../../account';
import { PageFooter, usePagedList } from '../../api';
import { ContentList } from '../content/content-list';
import { PostCard } from '../posts/post-card';
import { FEED_KEYS, flattenPages, PAGING_OPTIONS } from '../query-cache';
import { useRulesPrompt } from '../safety/use-rules-prompt';
import { type Comment, type Content, isComment, type Post } from '../types';
import { CommentField } from './comment-field';
import { CommentRow } from './comment-row';
import { useCommentForm } from './use-comment-form';

const ESTIMATED_COMMENT_HEIGHT = 100;

/** A post, its comments from the newest, and the comment field. */
export function PostThread({ post }: { post: Post }): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const user = useSession();
  const requireSignIn = useRequireSignIn();
  const { ensureRulesAccepted, rulesSheet } = useRulesPrompt();
  const form = useCommentForm(post.id, ensureRulesAccepted);
  const allowLeaving = useDiscardGuard(form.hasUnsavedText);
  const inputRef = useRef<TextInput>(null);
  const query = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: FEED_KEYS.comments(post.id),
    queryFn: ({ pageParam, signal }) =>
      readData(
        api.GET('/posts/{id}/comments', {
          params: { path: { id: post.id }, query: { cursor: pageParam } },
          signal,
        }),
      ),
    select: flattenPages<Comment>,
    staleTime: 0,
  });
  const pagedListProps = usePagedList(query);
  const isOpenForComments = post.status === 'visible';
  const focusField = (): void => requireSignIn(() => inputRef.current?.focus());

  function renderContent(content: Content): ReactNode {
    if (isComment(content)) return <CommentRow comment={content} />;
    return (
      <View style={{ gap: SPACING.lg }}>
        <PostCard post={content} isExpanded onComment={focusField} />
        <Text role="heading" variant="heading">
          {t('feed.comment.title')}
        </Text>
      </View>
    );
  }

  function renderListEnd(): ReactNode {
    if (query.isPending) return <ListSkeleton rowCount={2} />;
    if (query.isLoadingError) {
      const retryAction = { label: t('common.retry'), onPress: () => void query.refetch() };
      return <Banner message={t('feed.comment.loadFailed')} actions={[retryAction]} />;
    }
    if (query.data.length === 0) return <Text color="textMuted">{t('feed.comment.empty')}</Text>;
    return <PageFooter query={query} />;
  }

  const footer = user ? (
    <CommentField form={form} inputRef={inputRef} />
  ) : (
    <Button variant="secondary" label={t('feed.comment.signIn')} onPress={focusField} />
  );

  return (
    <Screen
      title={t('feed.post.title')}
      isScrollable={false}
      footer={(isOpenForComments || form.isEditing) && footer}
    >
      <ContentList<Content>
        {...pagedListProps}
        items={[post, ...(query.data ?? [])]}
        renderContent={renderContent}
        estimatedItemSize={ESTIMATED_COMMENT_HEIGHT}
        ListFooterComponent={<>{renderListEnd()}</>}
        onEditComment={form.startEditing}
        onPostGone={() => {
          allowLeaving();
          navigateBack();
        }}
      />
      {rulesSheet}
    </Screen>
  );
}
