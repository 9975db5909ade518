import { setReadPageCount } from '../../domain/khatm';
import { type AyahReference, getPageNumber } from '../../domain/quran';
import { type IsoDate, SECOND_MS } from '../../domain/time';
import { khatmPlanValue, lastReadValue } from '../../store';
import type { TaskContext } from '../task-context';

/** A page that was on screen for less than this was scrolled past, not read. */
const MIN_PAGE_DURATION_MS = 15 * SECOND_MS;

export interface ReadingTracker {
  /** Saves the last-read position. Moving on from the khatm plan's next page counts it as read. */
  recordPosition(reference: AyahReference, today: IsoDate): void;
}

export function createReadingTracker({ services, store }: TaskContext): ReadingTracker {
  let visit: { page: number; startMs: number } | null = null;

  function countPage(page: number, today: IsoDate): void {
    const plan = store.getValue(khatmPlanValue);
    if (plan?.readPageCount !== page - 1) return;
    store.setValue(khatmPlanValue, setReadPageCount(plan, page, today));
  }

  return {
    recordPosition(reference, today) {
      store.setValue(lastReadValue, reference);
      const page = getPageNumber(reference);
      if (page === visit?.page) return;

      const nowMs = services.clock.getNow().getTime();
      if (visit?.page === page - 1 && nowMs - visit.startMs >= MIN_PAGE_DURATION_MS) {
        countPage(visit.page, today);
      }
      visit = { page, startMs: nowMs };
    },
  };
}
