import { z } from 'zod';
import { PAGE_COUNT } from '../quran';
import { countDaysBetween, type IsoDate } from '../time';

const pageCountSchema = z.int().min(0).max(PAGE_COUNT);

/** A plan to read the whole Quran, in page order, by `finishDate`. */
export const khatmPlanSchema = z.object({
  finishDate: z.iso.date(),
  readPageCount: pageCountSchema,
  /** The day of the last change to `readPageCount`, and the count at the start of that day. */
  progressDate: z.iso.date(),
  dayStartPageCount: pageCountSchema,
});
export type KhatmPlan = z.infer<typeof khatmPlanSchema>;

export interface KhatmDay {
  status: 'inProgress' | 'doneForToday' | 'overdue' | 'complete';
  /** Today's pages, both ends included. */
  firstPage: number;
  lastPage: number;
  targetPageCount: number;
  /** May exceed `targetPageCount`. */
  readPageCount: number;
  /** Including today; 0 once the finish date has passed. */
  remainingDayCount: number;
}

export function createKhatmPlan(today: IsoDate, finishDate: IsoDate): KhatmPlan {
  return { finishDate, readPageCount: 0, progressDate: today, dayStartPageCount: 0 };
}

function getDayStartPageCount(plan: KhatmPlan, today: IsoDate): number {
  return plan.progressDate === today ? plan.dayStartPageCount : plan.readPageCount;
}

/** Divides the pages that were unread this morning among the days left, so a missed day spreads. */
export function calculateKhatmDay(plan: KhatmPlan, today: IsoDate): KhatmDay {
  const dayStartPageCount = getDayStartPageCount(plan, today);
  const remainingDayCount = Math.max(countDaysBetween(today, plan.finishDate) + 1, 0);
  const targetPageCount = Math.ceil(
    (PAGE_COUNT - dayStartPageCount) / Math.max(remainingDayCount, 1),
  );
  const readPageCount = plan.readPageCount - dayStartPageCount;

  function getStatus(): KhatmDay['status'] {
    if (plan.readPageCount === PAGE_COUNT) return 'complete';
    if (remainingDayCount === 0) return 'overdue';
    return readPageCount >= targetPageCount ? 'doneForToday' : 'inProgress';
  }

  return {
    status: getStatus(),
    firstPage: Math.min(dayStartPageCount + 1, PAGE_COUNT),
    lastPage: dayStartPageCount + targetPageCount,
    targetPageCount,
    readPageCount,
    remainingDayCount,
  };
}

export function setReadPageCount(
  plan: KhatmPlan,
  readPageCount: number,
  today: IsoDate,
): KhatmPlan {
  const dayStartPageCount = Math.min(getDayStartPageCount(plan, today), readPageCount);
  return { ...plan, readPageCount, progressDate: today, dayStartPageCount };
}
