import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isDraftEmpty } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { postDraftValue, useValue } from '../../../store';
import { Card, Icon, SPACING, Text, Touchable } from '../../../ui';
import { useSession } from '../../account';
import { Avatar } from '../content/avatar';

export function ComposerPrompt({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useLocalization();
  const user = useSession();
  const draft = useValue(postDraftValue);
  const hasDraft = draft !== null && !isDraftEmpty(draft);
  const label = t(hasDraft ? 'feed.continueDraft' : 'feed.prompt');
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable label={label} onPress={onPress} style={styles.content}>
        <Avatar author={user} />
        <Text
          color={hasDraft ? 'primary' : 'textMuted'}
          weight={hasDraft ? 'medium' : 'regular'}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon icon={ImageIcon} color="primary" weight="duotone" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { flex: 1 },
});
