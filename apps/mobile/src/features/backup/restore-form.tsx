import { type ReactNode, useState } from 'react';
import { getLocalDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useTimeZone } from '../../store';
import { Button, ListCard, SwitchRow, Text } from '../../ui';
import type { Backup } from './parse-backup';

interface RestoreFormProps {
  backup: Backup;
  onConfirm(options: { replacesSettings: boolean }): void;
}

export function RestoreForm({ backup, onConfirm }: RestoreFormProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const tz = useTimeZone();
  // Off by default: the location in an old backup would silently change the prayer times.
  const [replacesSettings, setReplacesSettings] = useState(false);
  return (
    <>
      <Text color="textMuted">
        {t('backup.restore.summary', {
          date: formatDate(getLocalDate(backup.createdAt, tz), 'long'),
        })}
      </Text>
      <ListCard>
        <SwitchRow
          title={t('backup.restore.settings')}
          subtitle={t('backup.restore.settingsHint')}
          isOn={replacesSettings}
          onChange={setReplacesSettings}
        />
      </ListCard>
      <Button label={t('backup.restore.confirm')} onPress={() => onConfirm({ replacesSettings })} />
    </>
  );
}
