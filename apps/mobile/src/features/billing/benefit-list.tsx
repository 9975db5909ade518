import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { ListCard, ListRow } from '../../ui';

const BENEFITS = [
  { name: 'downloads', icon: DownloadSimpleIcon },
  { name: 'reciters', icon: MicrophoneIcon },
] as const;

/** Once unlocked, each row opens the downloads screen, which also selects the reciter. */
export function BenefitList({ isUnlocked = false }: { isUnlocked?: boolean }): ReactNode {
  const { t } = useLocalization();
  return (
    <ListCard>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="accent"
          title={t(`billing.benefits.${name}.title`)}
          subtitle={t(`billing.benefits.${name}.message`)}
          onPress={isUnlocked ? () => router.dismissTo('/downloads') : undefined}
        />
      ))}
    </ListCard>
  );
}
