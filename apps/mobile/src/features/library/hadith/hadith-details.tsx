import type { Hadith } from '@islamic-all-one/content';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import {
  Button,
  Card,
  Divider,
  FeatureCard,
  ScriptureText,
  SPACING,
  Text,
  useRunAction,
} from '../../../ui';
import { SourceLine } from '../source-line';

/** A longer text is easier to read on a plain card, aligned to its start. */
const MAX_FEATURED_LENGTH = 300;

export function HadithDetails({ hadith }: { hadith: Hadith }): ReactNode {
  const { t, language } = useLocalization();
  const { device } = useServices();
  const runAction = useRunAction();
  const { arabic, meaning, narrator, grade, credit } = hadith;
  return (
    <>
      {arabic.length <= MAX_FEATURED_LENGTH ? (
        <FeatureCard style={{ paddingVertical: SPACING.xxl }}>
          <ScriptureText color="onImage" align="center">
            {arabic}
          </ScriptureText>
        </FeatureCard>
      ) : (
        <Card>
          <ScriptureText size={24}>{arabic}</ScriptureText>
        </Card>
      )}
      <Card style={{ gap: SPACING.md }}>
        <Text role="heading" variant="label" weight="semibold" color="accent">
          {t('library.hadith.meaning')}
        </Text>
        <Text>{meaning[language]}</Text>
        <Divider />
        {narrator && (
          <Text variant="label" color="textMuted">
            {t('library.hadith.narrator', { name: narrator[language] })}
          </Text>
        )}
        {grade && (
          <Text variant="label" color="textMuted">
            {t('library.hadith.grade', { grade: grade[language] })}
          </Text>
        )}
        <SourceLine source={hadith.source} />
      </Card>
      {credit && (
        <>
          <Button
            variant="secondary"
            icon={ArrowSquareOutIcon}
            label={t('library.hadith.openOriginal', { publisher: credit.publisher })}
            onPress={() => runAction(() => device.openUrl(credit.url[language]))}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('library.hadith.credit', {
              publisher: credit.publisher,
              version: credit.version[language],
            })}
          </Text>
        </>
      )}
    </>
  );
}
