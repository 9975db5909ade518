import type { QuizQuestion } from '@islamic-all-one/content';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Banner, Button, ProgressBar, Screen, SPACING, Text } from '../../../ui';
import { QuizOption } from './quiz-option';

interface QuizPageProps {
  title: string;
  question: QuizQuestion;
  /** 1-based. */
  number: number;
  totalCount: number;
  onSolve?(): void;
  onContinue(): void;
  onReread(): void;
}

/** One question. The learner tries options until the correct one, then continues. */
export function QuizPage({
  title,
  question,
  number,
  totalCount,
  onSolve,
  onContinue,
  onReread,
}: QuizPageProps): ReactNode {
  const { t, language } = useLocalization();
  const { haptics } = useServices();
  const [triedIndexes, setTriedIndexes] = useState<number[]>([]);
  const isSolved = triedIndexes.includes(question.correctIndex);
  const position = t('learning.quiz.position', { number, totalCount });

  function tryOption(index: number): void {
    if (isSolved) return;
    setTriedIndexes([...triedIndexes, index]);
    if (index !== question.correctIndex) return;
    haptics.playSuccess();
    onSolve?.();
  }

  function getOptionState(index: number): 'untried' | 'correct' | 'wrong' {
    if (!triedIndexes.includes(index)) return 'untried';
    return index === question.correctIndex ? 'correct' : 'wrong';
  }

  return (
    <Screen
      title={title}
      subtitle={position}
      footer={<Button label={t('common.continue')} isDisabled={!isSolved} onPress={onContinue} />}
    >
      <ProgressBar label={position} progress={(isSolved ? number : number - 1) / totalCount} />
      <Text role="heading" variant="heading" style={{ marginVertical: SPACING.md }}>
        {question.question[language]}
      </Text>
      {question.options.map((option, index) => (
        <QuizOption
          key={index}
          option={option}
          state={getOptionState(index)}
          onPress={() => tryOption(index)}
        />
      ))}
      <View aria-live="polite">
        {isSolved && (
          <Banner
            tone="primary"
            icon={CheckCircleIcon}
            message={question.explanation?.[language] ?? t('learning.quiz.correctMessage')}
          />
        )}
        {!isSolved && triedIndexes.length > 0 && (
          <Banner
            message={t('learning.quiz.wrongMessage')}
            actions={[{ label: t('learning.quiz.reread'), onPress: onReread }]}
          />
        )}
      </View>
    </Screen>
  );
}
