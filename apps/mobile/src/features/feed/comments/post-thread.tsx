import { readData } from '@islamic-all-one/api-client';
import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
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
import { PageFooter } from '../../api';
import { ContentList } from '../content/content-list';
import { PostCard } from '../posts/post-card';
import { FEED_KEYS } from '../query-cache';
import { useRulesPrompt } from '../safety/use-rules-prompt';
import { type Content, isComment, type Post } from '../types';
import { usePagedQuery } from '../use-paged-query';
import { CommentField } from './comment-field';
import { CommentRow } from './comment-row';
import { useCommentForm } from './use-comment-form';

const ESTIMATED_COMMENT_HEIGHT = 100;
/** The post is the first row. */
const NEWEST_COMMENT_INDEX = 1;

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
  const { query, listProps } = usePagedQuery({
    queryKey: FEED_KEYS.comments(post.id),
    fetchPage: (cursor, signal) =>
      readData(
        api.GET('/posts/{id}/comments', {
          params: { path: { id: post.id }, query: { cursor } },
          signal,
        }),
      ),
    // Each visit starts from the first page.
    gcTime: 0,
  });
  // Each keystroke in the comment field renders this component.
  const items = useMemo(() => [post, ...(query.data ?? [])], [post, query.data]);
  const isOpenForComments = post.status === 'visible';
  const focusField = (): void => requireSignIn(() => inputRef.current?.focus());

  const listRef = useRef<LegendListRef>(null);
  const isSentCommentListed = items[NEWEST_COMMENT_INDEX]?.id === form.sentCommentId;
  useEffect(() => {
    if (isSentCommentListed) {
      void listRef.current?.scrollToIndex({
        index: NEWEST_COMMENT_INDEX,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [isSentCommentListed, form.sentCommentId]);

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

  function renderListFooter(): ReactNode {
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
        {...listProps}
        ref={listRef}
        items={items}
        renderContent={renderContent}
        estimatedItemSize={ESTIMATED_COMMENT_HEIGHT}
        ListFooterComponent={<>{renderListFooter()}</>}
        onEditComment={form.startEditing}
        onPostRemoved={() => {
          allowLeaving();
          navigateBack();
        }}
      />
      {rulesSheet}
    </Screen>
  );
}
