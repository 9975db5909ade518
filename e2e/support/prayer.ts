import { getEvents } from './app';

export function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

/** Moves the clock to `instant`, and fires each timer that is due at most once. */
export async function advanceClock(page, instant) {
  await page.clock.pauseAt(instant);
  await page.clock.resume();
}

/** Returns the latest request for the notification `id`. */
export async function findScheduledAlert(page, id) {
  return (await getEvents(page, 'scheduleNotification')).findLast((alert) => alert.id === id);
}
