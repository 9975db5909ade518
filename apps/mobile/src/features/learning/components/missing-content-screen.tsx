import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useLocalization } from '../../../i18n';
import { navigateBack, Screen, StateView } from '../../../ui';

/** For a link to an id that does not exist, or to a course that was withdrawn. */
export function MissingContentScreen({ title }: { title: string }): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={title}>
      <StateView
        icon={SignpostIcon}
        title={t('learning.missing.title')}
        message={t('learning.missing.message')}
        action={{ label: t('learning.missing.action'), onPress: navigateBack }}
      />
    </Screen>
  );
}
