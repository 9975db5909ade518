import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, SPACING } from '../../../ui';
import { ContentHeader } from '../content/content-header';
import { ModerationNotice } from '../content/moderation-notice';
import { UserText } from '../content/user-text';
import type { Comment } from '../types';

export function CommentRow({ comment }: { comment: Comment }): ReactNode {
  return (
    <Card style={styles.card}>
      <ContentHeader content={comment} />
      <ModerationNotice content={comment} />
      <UserText text={comment.text} selectable />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
