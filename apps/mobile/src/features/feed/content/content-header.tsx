import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateContentAge } from '../../../domain/feed';
import { getLocalDate, MINUTE_MS } from '../../../domain/time';
import { useLocalization } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { IconButton, Row, SPACING, Text } from '../../../ui';
import { type Content, isComment } from '../types';
import { AuthorName } from './author-name';
import { Avatar } from './avatar';
import { useInteractions } from './interactions-context';

/** The author, the age and the options button of a post or a comment. */
export function ContentHeader({ content }: { content: Content }): ReactNode {
  const { t, formatDate, joinDetails } = useLocalization();
  const { device } = useServices();
  const { openOptions } = useInteractions();
  const createdAt = new Date(content.createdAt);
  const age = calculateContentAge(createdAt, useNow(MINUTE_MS));

  function formatAge(): string {
    if (age.unit === 'now') return t('feed.time.now');
    if (age.unit === 'date')
      return formatDate(getLocalDate(createdAt, device.getTimeZone()), 'long');
    return t(`feed.time.${age.unit}`, { count: age.count });
  }

  return (
    <Row gap={SPACING.md} style={styles.header}>
      <Avatar author={content.author} size={isComment(content) ? 32 : 40} />
      <View style={styles.texts}>
        <AuthorName author={content.author} />
        <Text variant="caption" color="textMuted">
          {joinDetails(formatAge(), content.isEdited && t('feed.time.edited'))}
        </Text>
      </View>
      <IconButton
        icon={DotsThreeIcon}
        weight="bold"
        color="textMuted"
        label={t(isComment(content) ? 'feed.comment.options' : 'feed.post.options')}
        onPress={() => openOptions(content)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -SPACING.md },
  texts: { flex: 1 },
});
