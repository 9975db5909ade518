import { type ReactNode, useState } from 'react';
import {
  MAX_SILENT_DELAY_MINUTES,
  MAX_SILENT_MINUTES,
  MIN_SILENT_MINUTES,
  SILENCED_PRAYERS,
} from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import { autoSilentSettingsValue, useStore, useValue } from '../../store';
import {
  Button,
  Deferred,
  ListCard,
  navigateBack,
  Screen,
  SectionTitle,
  StepperRow,
  SwitchRow,
  Text,
  useDiscardGuard,
} from '../../ui';
import { WithLocation } from '../location';
import { formatPrayerName } from '../prayer';
import { PermissionBanner } from './permission-banner';
import { usePinGuard } from './pin/pin-context';
import { useWellbeingStatus } from './queries';

const STEP_MINUTES = 5;

export function AutoSilentScreen(): ReactNode {
  const { t } = useLocalization();
  const store = useStore();
  const { requirePin } = usePinGuard();
  const hasAccess = useWellbeingStatus().data?.permissions.doNotDisturb ?? false;
  const savedSettings = useValue(autoSilentSettingsValue);
  const [draft, setDraft] = useState(savedSettings);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedSettings);
  const isOn = draft.autoSilent && hasAccess;
  const allowLeaving = useDiscardGuard(hasChanges);
  const title = t('wellbeing.autoSilent.title');

  const saveDraft = (): void =>
    requirePin(() => {
      store.setValue(autoSilentSettingsValue, draft);
      allowLeaving();
      navigateBack();
    });

  return (
    <WithLocation title={title}>
      {() => (
        <Screen
          title={title}
          footer={<Button label={t('common.save')} isDisabled={!hasChanges} onPress={saveDraft} />}
        >
          <PermissionBanner permission="doNotDisturb" />
          <ListCard>
            <SwitchRow
              title={t('wellbeing.autoSilent.switch')}
              subtitle={t('wellbeing.autoSilent.azanStillPlays')}
              isOn={isOn}
              isDisabled={!hasAccess}
              onChange={(autoSilent) => setDraft({ ...draft, autoSilent })}
            />
            <StepperRow
              title={t('wellbeing.autoSilent.duration')}
              min={MIN_SILENT_MINUTES}
              max={MAX_SILENT_MINUTES}
              step={STEP_MINUTES}
              value={draft.silentMinutes}
              onChange={(silentMinutes) => setDraft({ ...draft, silentMinutes })}
            />
          </ListCard>
          {isOn && (
            <Deferred>
              <SectionTitle>{t('wellbeing.autoSilent.delay')}</SectionTitle>
              <Text variant="label" color="textMuted">
                {t('wellbeing.autoSilent.delayNote')}
              </Text>
              <ListCard>
                {SILENCED_PRAYERS.map((prayer) => (
                  <StepperRow
                    key={prayer}
                    title={formatPrayerName(prayer, t)}
                    min={0}
                    max={MAX_SILENT_DELAY_MINUTES}
                    step={STEP_MINUTES}
                    value={draft.delayMinutes[prayer]}
                    onChange={(minutes) =>
                      setDraft({
                        ...draft,
                        delayMinutes: { ...draft.delayMinutes, [prayer]: minutes },
                      })
                    }
                  />
                ))}
              </ListCard>
            </Deferred>
          )}
        </Screen>
      )}
    </WithLocation>
  );
}
