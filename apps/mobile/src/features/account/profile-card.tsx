import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../domain/account';
import { useLocalization } from '../../i18n';
import { FeatureCard, Row, SPACING, Text } from '../../ui';
import { MAX_EMAIL_FONT_SCALE } from './email-font-scale';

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
          <Text variant="caption" color="gold" maxFontSizeMultiplier={MAX_EMAIL_FONT_SCALE}>
            {user.email}
          </Text>
        </View>
      </Row>
    </FeatureCard>
  );
}
