import { useLocalSearchParams } from 'expo-router';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { type ReactNode, useState } from 'react';
import { findGuide } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { Card, IconButton, OptionList, ProgressBar, Screen, Sheet } from '../../../ui';
import { PagerButtons } from '../../library';
import { BasisList } from '../components/basis-list';
import { MissingContentScreen } from '../components/missing-content-screen';
import { GuideStepView } from './guide-step-view';

export function GuideScreen(): ReactNode {
  const { t, language } = useLocalization();
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const [stepIndex, setStepIndex] = useState(0);
  const [isStepListOpen, setIsStepListOpen] = useState(false);

  const guide = findGuide(guideId);
  const step = guide?.steps[stepIndex];
  if (!guide || !step) return <MissingContentScreen title={t('learning.namaz.title')} />;

  const stepCount = guide.steps.length;
  const position = t('learning.guide.position', { number: stepIndex + 1, totalCount: stepCount });

  function selectStep(index: number): void {
    setStepIndex(index);
    setIsStepListOpen(false);
  }

  return (
    <>
      {/* The key resets the scroll position and stops the previous step's audio. */}
      <Screen
        key={step.id}
        title={guide.title[language]}
        subtitle={position}
        actions={
          <IconButton
            icon={ListNumbersIcon}
            label={t('learning.guide.allSteps')}
            onPress={() => setIsStepListOpen(true)}
          />
        }
        footer={<PagerButtons index={stepIndex} pageCount={stepCount} onChangeIndex={selectStep} />}
      >
        <ProgressBar label={position} progress={(stepIndex + 1) / stepCount} />
        <GuideStepView step={step} />
        {stepIndex === stepCount - 1 && (
          <Card>
            <BasisList basis={guide.basis} />
          </Card>
        )}
      </Screen>
      <Sheet
        title={t('learning.guide.allSteps')}
        isOpen={isStepListOpen}
        onClose={() => setIsStepListOpen(false)}
      >
        <OptionList
          label={t('learning.guide.allSteps')}
          options={guide.steps.map(({ title }, index) => ({
            value: index,
            label: t('learning.guide.numberedStep', { number: index + 1, title: title[language] }),
          }))}
          value={stepIndex}
          onChange={selectStep}
        />
      </Sheet>
    </>
  );
}
