import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { BrowsersIcon } from 'phosphor-react-native/src/icons/Browsers';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { PowerIcon } from 'phosphor-react-native/src/icons/Power';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { type BlockRule, listEnabledValues, SOCIAL_MEDIA } from '../../domain/wellbeing';
import { useLocalization } from '../../i18n';
import type { WellbeingStatus } from '../../services/wellbeing';
import { autoSilentSettingsValue, isFeedHiddenValue, useStore, useValue } from '../../store';
import { Deferred, ListCard, ListRow, SwitchRow, useRunAction } from '../../ui';
import { usePinGuard } from './pin/pin-context';
import { usePinRecord, useWellbeingServices, useWellbeingStatus } from './queries';
import { RuleSwitchRow } from './rule-switch-row';
import { useRules } from './use-rules';

export function OverviewControls({ status }: { status: WellbeingStatus }): ReactNode {
  const { t, formatDigits } = useLocalization();
  const { wellbeing } = useWellbeingServices();
  const store = useStore();
  const runAction = useRunAction();
  const { refetch } = useWellbeingStatus();
  const { requirePin, changePin } = usePinGuard();
  const rules = useRules();
  const hasPin = Boolean(usePinRecord().data);
  const isFeedHidden = useValue(isFeedHiddenValue);
  const isAutoSilentOn =
    useValue(autoSilentSettingsValue).autoSilent && status.permissions.doNotDisturb;

  const formatRuleCount = (type: BlockRule['type']): string => {
    const ruleCount = listEnabledValues(rules, type).length;
    return ruleCount === 0 ? t('wellbeing.none') : formatDigits(ruleCount);
  };

  return (
    <>
      <ListCard>
        <ListRow
          icon={ProhibitIcon}
          title={t('wellbeing.apps.title')}
          value={formatRuleCount('app')}
          onPress={() => router.push('/wellbeing/apps')}
        />
        <ListRow
          icon={GlobeIcon}
          title={t('wellbeing.websites.title')}
          value={formatRuleCount('domain')}
          onPress={() => router.push('/wellbeing/websites')}
        />
        <ListRow
          icon={HourglassIcon}
          title={t('wellbeing.limits.title')}
          value={formatRuleCount('dailyLimit')}
          onPress={() => router.push('/wellbeing/limits')}
        />
        <ListRow
          icon={BellSlashIcon}
          title={t('wellbeing.autoSilent.title')}
          value={t(isAutoSilentOn ? 'wellbeing.on' : 'wellbeing.off')}
          onPress={() => router.push('/wellbeing/auto-silent')}
        />
      </ListCard>
      <Deferred>
        <ListCard>
          <RuleSwitchRow
            type="adult"
            icon={EyeSlashIcon}
            subtitle={status.hasAdultDomainList ? undefined : t('wellbeing.noAdultList')}
          />
          <RuleSwitchRow
            type="socialMedia"
            icon={ChatsCircleIcon}
            subtitle={SOCIAL_MEDIA.map(({ name }) => name).join(', ')}
          />
          <RuleSwitchRow
            type="otherBrowsers"
            icon={BrowsersIcon}
            subtitle={t('wellbeing.otherBrowsersNote')}
          />
          <SwitchRow
            icon={UsersThreeIcon}
            title={t('wellbeing.hideFeed')}
            isOn={isFeedHidden}
            onChange={(isOn) => requirePin(() => store.setValue(isFeedHiddenValue, isOn))}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={LockIcon}
            title={t(hasPin ? 'wellbeing.pin.change' : 'wellbeing.pin.titles.create')}
            onPress={changePin}
          />
          {status.permissions.accessibility && (
            <ListRow
              icon={PowerIcon}
              tone="danger"
              title={t('wellbeing.protection.turnOff')}
              onPress={() =>
                requirePin(() => runAction(() => wellbeing.disableService().then(() => refetch())))
              }
            />
          )}
        </ListCard>
      </Deferred>
    </>
  );
}
