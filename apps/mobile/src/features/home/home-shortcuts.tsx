import { router } from 'expo-router';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { Row, ShortcutTile } from '../../ui';

const SHORTCUTS = [
  { name: 'qibla', icon: CompassIcon },
  { name: 'tasbih', icon: CirclesThreeIcon },
  { name: 'mosques', icon: MosqueIcon },
  { name: 'ramadan', icon: MoonStarsIcon },
] as const;

export function HomeShortcuts(): ReactNode {
  const { t } = useLocalization();
  return (
    <Row gap={0} style={{ alignItems: 'flex-start' }}>
      {SHORTCUTS.map(({ name, icon }) => (
        <ShortcutTile
          key={name}
          icon={icon}
          label={t(`home.shortcuts.${name}`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </Row>
  );
}
