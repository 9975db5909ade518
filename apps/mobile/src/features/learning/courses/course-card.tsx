import type { Course } from '@islamic-all-one/content';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Card, Row, SPACING, Text, Touchable } from '../../../ui';
import { Illustration } from '../illustrations/illustration';
import { CourseProgressBar } from './course-progress-bar';

const THUMBNAIL_SIZE = 76;

export function CourseCard({ course }: { course: Course }): ReactNode {
  const { language } = useLocalization();
  return (
    <Touchable label={course.title[language]} onPress={() => router.push(`/courses/${course.id}`)}>
      <Card style={{ gap: SPACING.md }}>
        <Row gap={SPACING.md}>
          <Illustration id={course.illustration ?? 'quran'} thumbnailSize={THUMBNAIL_SIZE} />
          <View style={{ flex: 1 }}>
            <Text variant="heading">{course.title[language]}</Text>
            <Text variant="label" color="textMuted">
              {course.summary[language]}
            </Text>
          </View>
        </Row>
        <CourseProgressBar course={course} />
      </Card>
    </Touchable>
  );
}
