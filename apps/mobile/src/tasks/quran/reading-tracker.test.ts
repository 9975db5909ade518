import { createRecitationContext } from '../../../test/recitation-context';
import { createKhatmPlan } from '../../domain/khatm';
import { getPageStart } from '../../domain/quran';
import { khatmPlanValue } from '../../store';
import { createReadingTracker } from './reading-tracker';

const TODAY = '2027-01-10';

test.each([
  ['counts each page that is read in order', [1, 2, 3], 60, 2],
  ['does not count pages that are scrolled past', [1, 2, 3], 2, 0],
  ['does not count pages elsewhere in the Quran', [293, 294], 60, 0],
  ['does not count a page that is left by a jump', [1, 50], 60, 0],
  ['counts a page that is read twice once', [1, 2, 1, 2], 60, 1],
])('%s', async (_, pages, secondsPerPage, expectedPageCount) => {
  const { services, store } = await createRecitationContext();
  store.setValue(khatmPlanValue, createKhatmPlan(TODAY, '2027-02-08'));
  const tracker = createReadingTracker({ services, store });

  for (const page of pages) {
    tracker.recordPosition(getPageStart(page), TODAY);
    services.clock.now = new Date(services.clock.now.getTime() + secondsPerPage * 1000);
  }

  expect(store.getValue(khatmPlanValue).readPageCount).toBe(expectedPageCount);
});
