import type { QuizQuestion } from '@islamic-all-one/content';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n';
import { Icon, RADIUS, ScriptureText, SPACING, Text, Touchable, useTheme } from '../../../ui';

const ARABIC_ONLY_PATTERN = /^[\u0621-\u0652\s]+$/;

const STATE_STYLES = {
  untried: { background: 'surface', border: 'border', icon: CircleIcon, content: 'textMuted' },
  correct: {
    background: 'primarySubtle',
    border: 'primary',
    icon: CheckCircleIcon,
    content: 'primary',
  },
  wrong: { background: 'dangerSubtle', border: 'danger', icon: XCircleIcon, content: 'danger' },
} as const;

interface QuizOptionProps {
  option: QuizQuestion['options'][number];
  state: keyof typeof STATE_STYLES;
  onPress(): void;
}

export function QuizOption({ option, state, onPress }: QuizOptionProps): ReactNode {
  const { t, language } = useLocalization();
  const { colors } = useTheme();
  const { background, border, icon, content } = STATE_STYLES[state];
  const text = option[language];
  // An option that is Arabic even in English is a letter or a word whose marks must be legible.
  const isReadingExample = ARABIC_ONLY_PATTERN.test(option.en);
  return (
    <Touchable
      label={state === 'untried' ? text : `${text}, ${t(`learning.quiz.${state}`)}`}
      onPress={() => onPress()}
      style={[styles.option, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <View style={styles.text}>
        {isReadingExample ? (
          <ScriptureText size={32} align="center">
            {text}
          </ScriptureText>
        ) : (
          <Text weight="medium">{text}</Text>
        )}
      </View>
      <Icon icon={icon} color={content} weight={state === 'untried' ? 'regular' : 'fill'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
  },
  text: { flex: 1 },
});
