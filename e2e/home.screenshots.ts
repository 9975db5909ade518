import { ISTANBUL, OSLO } from '../apps/mobile/test/locations';
import { locationValue } from '../apps/mobile/src/store';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('home', [
  { name: 'day', path: '/' },
  { name: 'ramadan-night', path: '/', scenario: { now: '2027-02-20T04:30:00+06:00' } },
  { name: 'evening', path: '/', scenario: { now: '2027-01-10T19:00:00+06:00' } },
  {
    name: 'daily-cards',
    path: '/',
    prepare: ({ page, t }) =>
      page.getByText(t('library.duas.daily')).evaluate((badge) => badge.scrollIntoView()),
  },
  { name: 'dawn-friday', path: '/', scenario: { now: '2027-01-15T06:00:00+06:00' } },
  { name: 'forbidden-time', path: '/', scenario: { now: '2027-01-10T17:20:00+06:00' } },
  {
    name: 'estimated',
    path: '/',
    scenario: { location: OSLO, now: '2027-06-21T12:00:00Z' },
  },
  {
    name: 'long-move',
    path: '/',
    scenario: { seed: (store) => store.setValue(locationValue, ISTANBUL) },
  },
  { name: 'store-unreadable', path: '/', scenario: { options: { storeReadFails: true } } },
]);
