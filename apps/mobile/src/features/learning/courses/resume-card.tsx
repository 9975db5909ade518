import type { Course, Lesson } from '@islamic-all-one/content';
import { router } from 'expo-router';
import { ArrowCircleRightIcon } from 'phosphor-react-native/src/icons/ArrowCircleRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { FeatureCard, Icon, Row, SPACING, Text, Touchable } from '../../../ui';

export function ResumeCard({ course, lesson }: { course: Course; lesson: Lesson }): ReactNode {
  const { t, language } = useLocalization();
  return (
    <Touchable
      label={`${t('learning.courses.resume')}, ${lesson.title[language]}`}
      onPress={() => router.push(`/courses/${course.id}/${lesson.id}`)}
      style={{ marginBottom: SPACING.md }}
    >
      <FeatureCard>
        <Row gap={SPACING.md}>
          <View style={{ flex: 1 }}>
            <Text variant="label" color="gold">
              {t('learning.courses.resume')}
            </Text>
            <Text variant="heading" color="onImage">
              {lesson.title[language]}
            </Text>
            <Text variant="label" color="onImage">
              {course.title[language]}
            </Text>
          </View>
          <Icon icon={ArrowCircleRightIcon} size={40} color="gold" weight="fill" isDirectional />
        </Row>
      </FeatureCard>
    </Touchable>
  );
}
