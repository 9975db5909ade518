import { defineScreenshots } from './support/screenshots';

defineScreenshots('home', [
  { name: 'day', path: '/' },
  { name: 'night', path: '/', scenario: { now: '2027-02-20T04:30:00+06:00' } },
]);
