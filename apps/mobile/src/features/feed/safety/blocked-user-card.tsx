import { readData } from '@islamic-all-one/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, Card, Row, SPACING } from '../../../ui';
import { useShowError } from '../../api';
import { AuthorName } from '../content/author-name';
import { Avatar } from '../content/avatar';
import { FEED_KEYS } from '../query-cache';
import type { Author } from '../types';

export function BlockedUserCard({ user }: { user: Author }): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const unblockMutation = useMutation({
    mutationFn: () => readData(api.DELETE('/blocks/{id}', { params: { path: { id: user.id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FEED_KEYS.all }),
    onError: useShowError(),
  });
  return (
    <Card style={styles.card}>
      <Row gap={SPACING.md} style={styles.row}>
        <Avatar author={user} />
        <View style={styles.name}>
          <AuthorName author={user} />
        </View>
        <Button
          variant="secondary"
          label={t('feed.block.unblock')}
          isLoading={unblockMutation.isPending}
          onPress={() => unblockMutation.mutate()}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingVertical: SPACING.md },
  // The button wraps under the name if the name would have less than its basis.
  row: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
