import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SEQUENCE_ID } from '../../domain/tasbih';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { tasbihSessionsTable, useStore } from '../../store';
import { Button, Row, Sheet, SPACING, useRunAction } from '../../ui';
import { TargetForm } from './target-form';
import { useTasbihSession } from './use-tasbih-session';

/** The window width, at normal text size, from which three buttons have room for their icons. */
const MIN_ICON_WIDTH = 360;

export function TasbihActions(): ReactNode {
  const { t } = useLocalization();
  const { dialogs } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const store = useStore();
  const runAction = useRunAction();
  const { session, changeCount } = useTasbihSession();
  const [isTargetOpen, setIsTargetOpen] = useState(false);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('tasbih.resetTitle'),
      message: t('tasbih.historyKept'),
      confirmLabel: t('tasbih.reset'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) store.setRow(tasbihSessionsTable, session.dhikrId, { ...session, count: 0 });
  }

  function saveTarget(target: number | null): void {
    store.setRow(tasbihSessionsTable, session.dhikrId, { ...session, target });
    setIsTargetOpen(false);
  }

  const actions = [
    {
      label: t('tasbih.undo'),
      icon: ArrowUUpLeftIcon,
      isDisabled: session.count === 0,
      onPress: () => changeCount(-1),
    },
    {
      label: t('tasbih.target'),
      icon: TargetIcon,
      isDisabled: session.dhikrId === SEQUENCE_ID,
      onPress: () => setIsTargetOpen(true),
    },
    {
      label: t('tasbih.reset'),
      icon: ArrowCounterClockwiseIcon,
      isDisabled: session.count === 0,
      onPress: () => runAction(confirmReset),
    },
  ];
  const hasIcons = width / fontScale >= MIN_ICON_WIDTH;

  return (
    <>
      <Row style={styles.row}>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            {...action}
            variant="secondary"
            icon={hasIcons ? icon : undefined}
            style={styles.button}
          />
        ))}
      </Row>
      <Sheet
        title={t('tasbih.target')}
        isOpen={isTargetOpen}
        onClose={() => setIsTargetOpen(false)}
      >
        <TargetForm target={session.target} onSave={saveTarget} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
