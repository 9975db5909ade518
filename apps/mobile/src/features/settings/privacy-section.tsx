import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactNode } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { ListCard, ListRow, SectionTitle, useRunAction } from '../../ui';
import { MonitoringRow } from '../privacy';

const PAGES = [
  { name: 'privacy', icon: ShieldCheckIcon },
  { name: 'terms', icon: FileTextIcon },
] as const;

export function PrivacySection(): ReactNode {
  const { t, language } = useLocalization();
  const { apiUrl, device, monitoring } = useServices();
  const runAction = useRunAction();
  return (
    <>
      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <ListCard>
        {monitoring && <MonitoringRow />}
        {PAGES.map(({ name, icon }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            title={t(`settings.pages.${name}`)}
            onPress={() => runAction(() => device.openUrl(`${apiUrl}/${name}?lang=${language}`))}
          />
        ))}
      </ListCard>
    </>
  );
}
