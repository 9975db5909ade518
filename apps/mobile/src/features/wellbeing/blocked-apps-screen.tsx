import { type ReactNode, useState } from 'react';
import { listBlockedSocialMedia, listEnabledValues } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { Button, navigateBack, Screen, SwitchRow, useDiscardGuard } from '../../ui';
import { AppIcon } from './app-icon';
import { AppList } from './app-list';
import { useChangeRules, useRules } from './use-rules';

/** Collects the changes, so that one PIN entry covers them all. */
export function BlockedAppsScreen(): ReactNode {
  const { t } = useLocalization();
  const rules = useRules();
  const changeRules = useChangeRules();
  const savedPackages = listEnabledValues(rules, 'app');
  const socialMediaPackages = listBlockedSocialMedia(rules).flatMap(({ packages }) => packages);
  const [selectedPackages, setSelectedPackages] = useState(savedPackages);
  const hasChanges = [...selectedPackages].sort().join() !== savedPackages.join();
  const allowLeaving = useDiscardGuard(hasChanges);

  const saveSelection = (): void =>
    changeRules(
      {
        deleted: savedPackages.map((value) => ({ type: 'app', value })),
        saved: selectedPackages.map((value) => ({ type: 'app', value, enabled: true })),
      },
      () => {
        allowLeaving();
        navigateBack();
      },
    );

  return (
    <Screen
      title={t('wellbeing.apps.title')}
      isScrollable={false}
      footer={<Button label={t('common.save')} isDisabled={!hasChanges} onPress={saveSelection} />}
    >
      <AppList
        permissions={['accessibility']}
        pinnedPackages={savedPackages}
        renderApp={({ packageName, name, iconUri }) => (
          <SwitchRow
            leading={<AppIcon uri={iconUri} />}
            title={name}
            subtitle={
              socialMediaPackages.includes(packageName)
                ? t('wellbeing.apps.blockedAsSocialMedia')
                : undefined
            }
            isOn={selectedPackages.includes(packageName)}
            onChange={(isOn) =>
              setSelectedPackages(
                isOn
                  ? [...selectedPackages, packageName]
                  : selectedPackages.filter((other) => other !== packageName),
              )
            }
          />
        )}
      />
    </Screen>
  );
}
