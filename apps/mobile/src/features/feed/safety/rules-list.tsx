import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { ListCard, ListRow, Text } from '../../../ui';

const RULES = [
  { name: 'respect', icon: HandHeartIcon },
  { name: 'truth', icon: BookOpenTextIcon },
  { name: 'safety', icon: HouseLineIcon },
  { name: 'privacy', icon: LockSimpleIcon },
] as const;

export function RulesList(): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <ListCard>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`feed.rules.${name}.title`)}
            subtitle={t(`feed.rules.${name}.body`)}
          />
        ))}
      </ListCard>
      <Text variant="label" color="textMuted">
        {t('feed.rules.enforcement')}
      </Text>
    </>
  );
}
