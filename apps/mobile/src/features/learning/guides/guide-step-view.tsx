import type { GuideStep } from '@islamic-all-one/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Banner, SPACING, Text } from '../../../ui';
import { RecitationCard } from '../components/recitation-card';
import { Illustration } from '../illustrations/illustration';

export function GuideStepView({ step }: { step: GuideStep }): ReactNode {
  const { language } = useLocalization();
  return (
    <>
      <Illustration id={step.illustration} />
      <View style={{ gap: SPACING.xs, padding: SPACING.xs }}>
        <Text role="heading" variant="heading">
          {step.title[language]}
        </Text>
        <Text>{step.text[language]}</Text>
      </View>
      {step.recitationIds.map((id) => (
        <RecitationCard key={id} id={id} />
      ))}
      {step.note && <Banner message={step.note[language]} />}
    </>
  );
}
