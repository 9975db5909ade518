import type { Course } from '@islamic-all-one/content';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCourseStatus } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { courseProgressTable, useRows } from '../../../store';
import { Icon, ProgressBar, Row, SPACING, Text } from '../../../ui';

export function CourseProgressBar({ course }: { course: Course }): ReactNode {
  const { t } = useLocalization();
  const { completedLessonIds, nextLesson } = getCourseStatus(course, useRows(courseProgressTable));
  const completedCount = completedLessonIds.length;
  const totalCount = course.lessons.length;
  const label = nextLesson
    ? t('learning.courses.progress', { completedCount, totalCount })
    : t('learning.courses.completed');
  return (
    <View style={{ gap: SPACING.sm }}>
      <ProgressBar label={label} progress={completedCount / totalCount} />
      <Row gap={SPACING.xs}>
        {!nextLesson && <Icon icon={SealCheckIcon} size={18} color="primary" weight="fill" />}
        <Text
          variant="caption"
          weight="medium"
          color={nextLesson ? 'textMuted' : 'primary'}
          style={{ flexShrink: 1 }}
        >
          {label}
        </Text>
      </Row>
    </View>
  );
}
