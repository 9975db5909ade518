import { getExpiryTime } from '.';

const time = new Date('2027-02-20T05:00:00Z');
const eventTime = new Date('2027-02-20T05:10:00Z');

test.each(['prayer', 'iftar', 'durood', 'custom'])('a %s alert expires after an hour', (kind) => {
  expect(getExpiryTime({ time, subject: { kind } })).toEqual(new Date('2027-02-20T06:00:00Z'));
});

test.each(['preAlert', 'sehriWake', 'sehriEnd'])('a %s alert expires at its event', (kind) => {
  expect(getExpiryTime({ time, subject: { kind, eventTime } })).toEqual(eventTime);
});

test.each(['zakat', 'renewal'])('a %s notice never expires', (kind) => {
  expect(getExpiryTime({ time, subject: { kind } })).toBeNull();
});
