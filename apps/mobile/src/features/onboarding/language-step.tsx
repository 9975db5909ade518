import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LANGUAGE_OPTIONS, useLocalization } from '../../i18n';
import { languageValue, useStore } from '../../store';
import {
  Button,
  FEATURE_GRADIENT,
  Gradient,
  LightStatusBar,
  OptionList,
  ScriptureText,
  Skyline,
  SPACING,
  StarPattern,
  Text,
  useTheme,
} from '../../ui';

const GREETING = 'السَّلَامُ عَلَيْكُمْ';
/** Below this window height, the hero shrinks so that the languages stay in view. */
const COMPACT_HEIGHT = 700;

export function LanguageStep(): ReactNode {
  const { t, language } = useLocalization();
  const { colors } = useTheme();
  const store = useStore();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;

  return (
    <View style={styles.fill}>
      <LightStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <View
          style={[
            styles.hero,
            { paddingTop: insets.top, paddingBottom: isCompact ? SPACING.lg : 112 },
          ]}
        >
          <Gradient colors={[FEATURE_GRADIENT[1], FEATURE_GRADIENT[0]]} />
          <StarPattern />
          {!isCompact && <Skyline color={colors.background} bottom={-1} />}
          <ScriptureText
            size={isCompact ? 28 : 48}
            color="gold"
            align="center"
            allowFontScaling={false}
          >
            {GREETING}
          </ScriptureText>
          <Text role="heading" variant="title" color="onImage" align="center">
            {t('common.appName')}
          </Text>
          <Text color="onImage" align="center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <View style={styles.languages}>
          <Text role="heading" variant="heading">
            {t('onboarding.chooseLanguage')}
          </Text>
          <OptionList
            label={t('onboarding.chooseLanguage')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(value) => store.setValue(languageValue, value)}
          />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        <Button
          label={t('common.continue')}
          onPress={() => {
            store.setValue(languageValue, language);
            router.push('/onboarding/location');
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  languages: { gap: SPACING.md, padding: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
