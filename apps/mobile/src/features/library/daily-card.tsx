import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import {
  Badge,
  Card,
  IconButton,
  type IconSource,
  Row,
  ScriptureText,
  SPACING,
  Text,
  type Tone,
  Touchable,
  useTextActions,
} from '../../ui';
import { CardBar } from './card-bar';

/** An operator's correction can be pages long. The card opens the whole text. */
const MAX_LINE_COUNT = 12;

interface DailyCardProps {
  badge: { label: string; icon: IconSource; tone: Tone };
  title?: string;
  arabic: string;
  meaning: string;
  source: string;
  sharedText: string;
  onOpen(): void;
}

export function DailyCard({
  badge,
  title,
  arabic,
  meaning,
  source,
  sharedText,
  onOpen,
}: DailyCardProps): ReactNode {
  const { t, language } = useLocalization();
  const { shareText } = useTextActions();
  return (
    <Card>
      <CardBar
        actions={
          <IconButton
            icon={ShareNetworkIcon}
            size={22}
            color="textMuted"
            label={t('common.share')}
            onPress={() => shareText(sharedText)}
          />
        }
      >
        <Row>
          <Badge {...badge} />
        </Row>
      </CardBar>
      <Touchable
        label={`${badge.label}: ${language === 'ar' ? arabic : meaning}`}
        onPress={() => onOpen()}
        style={{ gap: SPACING.xs }}
      >
        {title ? <Text weight="semibold">{title}</Text> : null}
        <ScriptureText size={26} numberOfLines={MAX_LINE_COUNT}>
          {arabic}
        </ScriptureText>
        {/* In Arabic this is an explanation, which must not read as part of the text. */}
        <Text color={language === 'ar' ? 'textMuted' : 'text'} numberOfLines={MAX_LINE_COUNT}>
          {meaning}
        </Text>
        <Text variant="label" color="textMuted">
          {source}
        </Text>
      </Touchable>
    </Card>
  );
}
