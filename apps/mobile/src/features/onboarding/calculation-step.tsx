import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getLocationLabel } from '../../domain/location';
import { useLocalization } from '../../i18n';
import { Button, Screen, Text } from '../../ui';
import { WithLocation } from '../location';
import { CalculationFields } from '../prayer';

export function CalculationStep(): ReactNode {
  const { t, language } = useLocalization();
  const title = t('onboarding.calculationTitle');
  return (
    <WithLocation title={title}>
      {(location) => (
        <Screen
          title={title}
          subtitle={getLocationLabel(location, language)}
          footer={
            <Button
              label={t('common.continue')}
              onPress={() => router.push('/onboarding/alerts')}
            />
          }
        >
          <Text color="textMuted">{t('onboarding.calculationMessage')}</Text>
          <CalculationFields location={location} />
        </Screen>
      )}
    </WithLocation>
  );
}
