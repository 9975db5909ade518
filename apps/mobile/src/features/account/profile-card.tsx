import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { FeatureCard, Row, SPACING, Text } from '../../ui';

export function ProfileCard({ user, avatar }: { user: Profile; avatar: ReactNode }): ReactNode {
  const { t } = useLocalization();
  return (
    <FeatureCard>
      <Row gap={SPACING.lg}>
        {avatar}
        <View style={{ flex: 1 }}>
          <Text variant="heading" color="onImage">
            {user.displayName || t('account.unnamed')}
          </Text>
          <Text variant="label" color="gold">
            {user.email}
          </Text>
        </View>
      </Row>
    </FeatureCard>
  );
}
