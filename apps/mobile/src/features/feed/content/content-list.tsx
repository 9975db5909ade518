import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, type Ref, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_DRAW_DISTANCE, SPACING } from '../../../ui';
import { useRequireSignIn } from '../../account';
import type { usePagedList } from '../../api';
import { useSetLike } from '../posts/use-likes';
import type { Content } from '../types';
import { ContentOptionsSheet, type ContentOptionsHandlers } from './content-options-sheet';
import { type Interactions, InteractionsContext } from './interactions-context';

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };

type ContentListProps<Item> = ReturnType<typeof usePagedList> &
  Pick<
    LegendListProps<Item>,
    'estimatedItemSize' | 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
  > &
  ContentOptionsHandlers & {
    ref?: Ref<LegendListRef>;
    items: Item[];
    renderContent(content: Item): ReactNode;
  };

/** A list of posts or comments, with the likes, the options and the playback that its rows share. */
export function ContentList<Item extends Content>({
  items,
  renderContent,
  onEditComment,
  onPostRemoved,
  ...listProps
}: ContentListProps<Item>): ReactNode {
  const requireSignIn = useRequireSignIn();
  const setLike = useSetLike();
  const [optionsTarget, setOptionsTarget] = useState<Content | null>(null);
  const [playingPostId, setPlayingPostId] = useState<string | null>(null);

  useFocusEffect(useCallback(() => () => setPlayingPostId(null), []));

  const interactions = useMemo<Interactions>(
    () => ({
      playingPostId,
      setPlayingPostId,
      openOptions: setOptionsTarget,
      setLike: (postId, isLiked) =>
        requireSignIn((user) => setLike({ userId: user.id, postId, isLiked })),
    }),
    [playingPostId, requireSignIn, setLike],
  );

  return (
    <InteractionsContext value={interactions}>
      <LegendList
        {...listProps}
        testID="content-list"
        data={items}
        keyExtractor={(content) => content.id}
        renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
        recycleItems={false}
        drawDistance={LIST_DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setPlayingPostId((postId) =>
            viewableItems.some(({ key }) => key === postId) ? postId : null,
          )
        }
        contentContainerStyle={styles.content}
      />
      <ContentOptionsSheet
        content={optionsTarget}
        onClose={() => setOptionsTarget(null)}
        onEditComment={onEditComment}
        onPostRemoved={onPostRemoved}
      />
    </InteractionsContext>
  );
}

const styles = StyleSheet.create({
  // The web build of LegendList ignores paddingHorizontal.
  content: {
    flexGrow: 1,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  item: { paddingBottom: SPACING.md },
});
