import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore, useToday } from '../../store';
import {
  Banner,
  FeatureCard,
  ListCard,
  ListRow,
  Screen,
  Sheet,
  SPACING,
  Text,
  useRunAction,
} from '../../ui';
import { createBackupJson } from './create-backup';
import { mergeBackup } from './merge-backup';
import {
  type Backup,
  type BackupError,
  type BackupResult,
  MAX_BACKUP_BYTES,
  parseBackup,
} from './parse-backup';
import { RestoreForm } from './restore-form';

export function BackupScreen(): ReactNode {
  const { t } = useLocalization();
  const { backupFiles, clock } = useServices();
  const store = useStore();
  const today = useToday();
  const runAction = useRunAction();
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);
  const [outcome, setOutcome] = useState<BackupError | 'restored' | null>(null);

  function shareBackup(): Promise<void> {
    setOutcome(null);
    return backupFiles.shareFile(
      `islamic-all-one-${today}.json`,
      createBackupJson(store, clock.getNow()),
    );
  }

  async function pickBackup(): Promise<void> {
    const file = await backupFiles.pickFile();
    if (!file) return;
    const result: BackupResult =
      file.sizeBytes > MAX_BACKUP_BYTES
        ? { error: 'notBackup' }
        : parseBackup(await file.readText());
    setOutcome(result.error ?? null);
    setPendingBackup(result.backup ?? null);
  }

  async function restoreBackup(
    backup: Backup,
    options: { replacesSettings: boolean },
  ): Promise<void> {
    setPendingBackup(null);
    mergeBackup(store, backup, options);
    // After a failed write, the app's own banner says that it is retrying.
    if (await store.writer.flush()) setOutcome('restored');
  }

  return (
    <Screen title={t('backup.title')}>
      {outcome === 'restored' && (
        <Banner tone="primary" icon={CheckCircleIcon} message={t('backup.restored')} />
      )}
      {outcome && outcome !== 'restored' && (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={t('backup.errorTitle')}
          message={t(`backup.errors.${outcome}`)}
        />
      )}
      <FeatureCard style={{ gap: SPACING.xs }}>
        <Text variant="heading" color="gold">
          {t('backup.intro.title')}
        </Text>
        <Text variant="label" color="onImage">
          {t('backup.intro.message')}
        </Text>
      </FeatureCard>
      <ListCard>
        <ListRow
          icon={ExportIcon}
          title={t('backup.export.title')}
          subtitle={t('backup.export.hint')}
          onPress={() => runAction(shareBackup)}
        />
        <ListRow
          icon={DownloadSimpleIcon}
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.hint')}
          onPress={() => runAction(pickBackup)}
        />
      </ListCard>
      <Banner icon={LockKeyIcon} message={t('backup.privacy')} />
      <Sheet
        title={t('backup.restore.title')}
        isOpen={pendingBackup !== null}
        onClose={() => setPendingBackup(null)}
      >
        {pendingBackup && (
          <RestoreForm
            backup={pendingBackup}
            onConfirm={(options) => runAction(() => restoreBackup(pendingBackup, options))}
          />
        )}
      </Sheet>
    </Screen>
  );
}
