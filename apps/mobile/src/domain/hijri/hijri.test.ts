import {
  convertFromHijriDate,
  convertToHijriDate,
  createDefaultHijriSettings,
  getHijriMonthLength,
} from '.';

const UMM_AL_QURA = { calendar: 'umalqura', adjustmentDays: 0 };

test.each([
  ['2026-02-18', UMM_AL_QURA, { year: 1447, month: 9, day: 1 }],
  ['2026-02-19', createDefaultHijriSettings('BD'), { year: 1447, month: 9, day: 1 }],
  ['2027-03-09', UMM_AL_QURA, { year: 1448, month: 10, day: 1 }],
  ['2027-03-09', { calendar: 'arithmetic', adjustmentDays: 0 }, { year: 1448, month: 9, day: 30 }],
])('converts %s under %o to %o and back', (date, settings, hijriDate) => {
  expect([convertToHijriDate(date, settings), convertFromHijriDate(hijriDate, settings)]).toEqual([
    hijriDate,
    date,
  ]);
});

test('Ramadan 1448 has 29 days in the Umm al-Qura table', () => {
  expect(getHijriMonthLength(1448, 9, UMM_AL_QURA)).toBe(29);
});
