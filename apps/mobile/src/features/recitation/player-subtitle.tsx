import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import type { ReactNode } from 'react';
import { getReciterName } from '../../domain/recitation';
import { useLocalization } from '../../i18n';
import type { RecitationSession } from '../../tasks/recitation/recitation-player';
import { Icon, type IconSource, Row, SPACING, Text } from '../../ui';
import { useSelectedReciter } from './use-reciters';

interface PlayerSubtitleProps {
  session: RecitationSession;
  icon?: IconSource;
}

/** The reciter's name, after the repeat counter and the sleep timer's icon while they are active. */
export function PlayerSubtitle({ session, icon }: PlayerSubtitleProps): ReactNode {
  const { t, language, formatDigits } = useLocalization();
  const reciter = useSelectedReciter();
  const { plan, position, sleepTimer } = session;
  const [playNumber, playCount] =
    plan.ayahPlayCount > 1
      ? [position.ayahPlayNumber, plan.ayahPlayCount]
      : [position.rangePlayNumber, plan.rangePlayCount];
  return (
    <Row gap={SPACING.xs}>
      {sleepTimer && <Icon icon={MoonIcon} size={14} color="primary" weight="fill" />}
      {playCount > 1 && (
        <>
          <Icon icon={RepeatIcon} size={14} color="primary" weight="bold" />
          <Text variant="caption" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
            {formatDigits(`${playNumber}/${playCount}`)}
          </Text>
        </>
      )}
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={{ flexShrink: 1 }}
      >
        {reciter ? getReciterName(reciter, language) : t('recitation.reciter')}
      </Text>
      {icon && <Icon icon={icon} size={12} color="textMuted" weight="fill" />}
    </Row>
  );
}
