import { type ReactNode, useState } from 'react';
import { buildBlockingPolicy } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import type { InstalledApp } from '../../services/wellbeing';
import { ListRow, Screen } from '../../ui';
import { AppIcon } from './app-icon';
import { AppList } from './app-list';
import { DailyLimitSheet } from './daily-limit-sheet';
import { useChangeRules, useRules } from './use-rules';
import { useScreenTime } from './use-screen-time';

export function DailyLimitsScreen(): ReactNode {
  const { t, formatDuration } = useLocalization();
  const rules = useRules();
  const changeRules = useChangeRules();
  const { dailyLimitMinutes } = buildBlockingPolicy(rules);
  const todayUsages = useScreenTime().days.at(-1)?.appUsages ?? [];
  const [editedApp, setEditedApp] = useState<InstalledApp | null>(null);

  const saveLimit = (app: InstalledApp, minutes: number | null): void => {
    const rule = { type: 'dailyLimit', value: app.packageName, enabled: true } as const;
    setEditedApp(null);
    changeRules(
      minutes === null ? { deleted: [rule] } : { saved: [{ ...rule, dailyLimitMinutes: minutes }] },
    );
  };

  const renderApp = (app: InstalledApp): ReactNode => {
    const limitMinutes = dailyLimitMinutes[app.packageName];
    const usedMinutes = todayUsages.find(
      (usage) => usage.app.packageName === app.packageName,
    )?.minutes;
    return (
      <ListRow
        leading={<AppIcon uri={app.iconUri} />}
        title={app.name}
        subtitle={
          usedMinutes
            ? t('wellbeing.limits.usedToday', { duration: formatDuration(usedMinutes) })
            : undefined
        }
        value={limitMinutes ? formatDuration(limitMinutes) : undefined}
        onPress={() => setEditedApp(app)}
      />
    );
  };

  return (
    <Screen
      title={t('wellbeing.limits.title')}
      subtitle={t('wellbeing.limits.reset')}
      isScrollable={false}
    >
      <AppList
        permissions={['accessibility', 'usage']}
        pinnedPackages={Object.keys(dailyLimitMinutes)}
        renderApp={renderApp}
      />
      {editedApp && (
        <DailyLimitSheet
          appName={editedApp.name}
          savedMinutes={dailyLimitMinutes[editedApp.packageName]}
          onSave={(minutes) => saveLimit(editedApp, minutes)}
          onClose={() => setEditedApp(null)}
        />
      )}
    </Screen>
  );
}
