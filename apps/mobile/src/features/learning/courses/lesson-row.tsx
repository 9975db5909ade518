import type { Lesson } from '@islamic-all-one/content';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { Icon, ListRow, NumberStar, Star } from '../../../ui';

interface LessonRowProps {
  lesson: Lesson;
  /** 1-based. */
  number: number;
  isCompleted: boolean;
  onPress(): void;
}

export function LessonRow({ lesson, number, isCompleted, onPress }: LessonRowProps): ReactNode {
  const { t, language } = useLocalization();
  const checkStar = (
    <Star size={40} fill="primary">
      <Icon icon={CheckIcon} size={18} color="onPrimary" weight="bold" />
    </Star>
  );
  return (
    <ListRow
      leading={isCompleted ? checkStar : <NumberStar number={number} />}
      title={lesson.title[language]}
      subtitle={isCompleted ? t('learning.lesson.completed') : undefined}
      onPress={onPress}
    />
  );
}
