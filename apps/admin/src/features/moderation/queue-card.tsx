import type { Schemas } from '@islamic-all-one/api-client';
import { Badge, Blockquote, Divider, Grid, Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCount, formatDateTime } from '../../ui/format';
import { MemberLabel } from './member-label';
import { ReportedMedia } from './reported-media';
import { ReviewActions } from './review-actions';

type QueueItem = Schemas['FeedQueueItem'];

const TARGET_LABELS: Record<QueueItem['targetType'], string> = {
  post: 'Post',
  comment: 'Comment',
  user: 'Profile',
};

const REASON_LABELS: Record<Schemas['FeedReport']['reason'], string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  hate: 'Hate',
  violence: 'Violence',
  sexual: 'Sexual content',
  misinformation: 'False information',
  other: 'Something else',
};

export function QueueCard({ item }: { item: QueueItem }): ReactNode {
  const { author, reports, text } = item;
  const reasons = [...new Set(reports.map(({ reason }) => reason))];
  const earlierTexts = [...new Set(reports.map(({ reportedText }) => reportedText))].filter(
    (reportedText) => reportedText !== text,
  );

  return (
    <Paper component="article" withBorder>
      <Grid p="lg" gutter={{ base: 'md', md: 'xl' }}>
        <Grid.Col span={{ base: 12, md: 8.5 }}>
          <Stack gap="sm">
            <Group gap="xs">
              <MemberLabel member={author} />
              <Badge color="neutral" ml="sm">
                {TARGET_LABELS[item.targetType]}
              </Badge>
              {item.status === 'hidden' ? (
                <Badge color="accent">Hidden</Badge>
              ) : (
                <Badge>Still visible</Badge>
              )}
              {author.isSuspended && <Badge color="danger">Author suspended</Badge>}
            </Group>
            {text && (
              <Text dir="auto" className="user-text">
                {text}
              </Text>
            )}
            <ReportedMedia item={item} />
            {earlierTexts.map((earlierText) => (
              <Blockquote key={earlierText} color="accent" p="sm">
                <Text size="xs" c="dimmed">
                  When it was reported, it said
                </Text>
                <Text size="sm" dir="auto" className="user-text">
                  {earlierText}
                </Text>
              </Blockquote>
            ))}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 3.5 }}>
          <Text size="sm" fw={600}>
            {formatCount(reports.length, 'report')}
          </Text>
          <Text size="xs" c="dimmed" mb="xs">
            First on {formatDateTime(item.firstReportedAt)}
          </Text>
          <Group gap={6}>
            {reasons.map((reason) => (
              <Badge key={reason} color="danger">
                {REASON_LABELS[reason]} ×{' '}
                {reports.filter((report) => report.reason === reason).length}
              </Badge>
            ))}
          </Group>
        </Grid.Col>
      </Grid>
      <Divider />
      <ReviewActions item={item} />
    </Paper>
  );
}
