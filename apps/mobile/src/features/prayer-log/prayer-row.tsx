import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPrayerName, type Prayer } from '../../domain/prayer';
import type { PrayerState } from '../../domain/prayer-log';
import type { IsoDate } from '../../domain/time';
import { useLocalization } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../store';
import { Icon, ListRow, MIN_TOUCH_SIZE, Row, SPACING, Touchable } from '../../ui';
import { formatPrayerName, PRAYER_ICONS } from '../prayer';
import { markPrayer } from './prayer-log-actions';

const MARK_BUTTONS = [
  { mark: 'missed', icon: XCircleIcon, color: 'danger' },
  { mark: 'prayed', icon: CheckCircleIcon, color: 'primary' },
] as const;

interface PrayerRowProps {
  date: IsoDate;
  prayer: Prayer;
  state: PrayerState;
  /** The formatted start of a prayer whose time has not come, which cannot be marked yet. */
  upcomingTime?: string;
}

export function PrayerRow({ date, prayer, state, upcomingTime }: PrayerRowProps): ReactNode {
  const { t } = useLocalization();
  const { haptics } = useServices();
  const store = useStore();
  const name = formatPrayerName(getPrayerName(prayer, date), t);
  const isUpcoming = upcomingTime !== undefined && state === 'unmarked';
  const checkedMark = state === 'madeUp' ? 'prayed' : state;

  function toggleMark(mark: 'prayed' | 'missed'): void {
    haptics.playSelection();
    markPrayer(store, date, prayer, mark === checkedMark ? 'cleared' : mark);
  }

  return (
    <ListRow
      icon={PRAYER_ICONS[prayer]}
      title={name}
      subtitle={isUpcoming ? upcomingTime : t(`prayerLog.states.${state}`)}
      trailing={
        <Row gap={0} style={styles.buttons}>
          {MARK_BUTTONS.map(({ mark, icon, color }) => (
            <Touchable
              key={mark}
              role="checkbox"
              aria-checked={mark === checkedMark}
              label={`${name}: ${t(`prayerLog.states.${mark}`)}`}
              disabled={isUpcoming || state === 'excused'}
              onPress={() => toggleMark(mark)}
              style={styles.button}
            >
              <Icon
                icon={icon}
                size={34}
                color={mark === checkedMark ? color : 'textMuted'}
                weight={mark === checkedMark ? 'fill' : 'regular'}
              />
            </Touchable>
          ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -SPACING.sm, marginEnd: -SPACING.sm },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
