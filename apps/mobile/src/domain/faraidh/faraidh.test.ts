import fc from 'fast-check';
import { calculateInheritanceShares, distributeEstate, NO_HEIRS } from '.';

function calculateShareTexts(heirs) {
  const { shares } = calculateInheritanceShares({ ...NO_HEIRS, ...heirs });
  return Object.fromEntries(
    Object.entries(shares).map(([group, share]) => [group, share.toFraction()]),
  );
}

function distributeAmong(estate, heirs, otherRelatives = []) {
  return distributeEstate({ estate, heirs: { ...NO_HEIRS, ...heirs }, otherRelatives });
}

const createCountArbitrary = (max) => fc.integer({ min: 0, max });
const heirsArbitrary = fc
  .record({
    husband: createCountArbitrary(1),
    wives: createCountArbitrary(4),
    father: createCountArbitrary(1),
    mother: createCountArbitrary(1),
    sons: createCountArbitrary(2),
    daughters: createCountArbitrary(3),
    fullBrothers: createCountArbitrary(2),
    fullSisters: createCountArbitrary(3),
  })
  .map((heirs) => (heirs.husband > 0 ? { ...heirs, wives: 0 } : heirs))
  .filter(({ husband, wives, ...relatives }) => Object.values(relatives).some(Boolean));

test.each([
  [
    'the residue by two to one',
    { wives: 1, sons: 1, daughters: 1 },
    { wives: '1/8', sons: '7/12', daughters: '7/24' },
  ],
  ['awl', { husband: 1, fullSisters: 2 }, { husband: '3/7', fullSisters: '4/7' }],
  ['radd without the spouse', { wives: 1, daughters: 1 }, { wives: '1/8', daughters: '7/8' }],
  ['radd in proportion', { mother: 1, daughters: 1 }, { mother: '1/4', daughters: '3/4' }],
  [
    'Umariyyah with a husband',
    { husband: 1, father: 1, mother: 1 },
    { husband: '1/2', father: '1/3', mother: '1/6' },
  ],
  [
    'Umariyyah with a wife',
    { wives: 1, father: 1, mother: 1 },
    { wives: '1/4', father: '1/2', mother: '1/4' },
  ],
  [
    'the residue of sisters with daughters',
    { daughters: 2, fullSisters: 1 },
    { daughters: '2/3', fullSisters: '1/3' },
  ],
  [
    'the father’s sixth and residue',
    { father: 1, daughters: 1 },
    { father: '1/2', daughters: '1/2' },
  ],
  [
    'the mother’s reduction by blocked siblings',
    { father: 1, mother: 1, fullSisters: 2 },
    { father: '5/6', mother: '1/6', fullSisters: '0' },
  ],
  [
    'an exhausted residue',
    { husband: 1, mother: 1, daughters: 2, fullBrothers: 1 },
    { husband: '3/13', mother: '2/13', daughters: '8/13', fullBrothers: '0' },
  ],
])('applies %s', (_, heirs, expectedShares) => {
  expect(calculateShareTexts(heirs)).toEqual(expectedShares);
});

test('shares sum to 1 whenever a blood relative survives', () => {
  fc.assert(
    fc.property(heirsArbitrary, (heirs) => {
      const shares = Object.values(calculateInheritanceShares(heirs).shares);

      expect(shares.reduce((sum, share) => sum.add(share)).toFraction()).toBe('1');
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('leaves the remainder of a sole spouse unallocated', () => {
  expect(distributeAmong('1000', { wives: 2 }).unallocatedAmount.toFixed()).toBe('750');
});

test.each([[{ husband: 1, wives: 1 }], [{ wives: 5 }], [{ sons: -1 }], [{ sons: 1.5 }]])(
  'refuses the heirs %j',
  (heirs) => {
    expect(() => calculateShareTexts(heirs)).toThrow();
  },
);

test.each([
  ['100', '33.33', '0.01'],
  ['200', '66.67', '-0.01'],
])(
  'gives three sons equal amounts of %s and reports the difference',
  (estate, expectedAmount, expectedDifference) => {
    const { portions, roundingDifference } = distributeAmong(estate, { sons: 3 });

    expect(portions[0].personAmount.toFixed()).toBe(expectedAmount);
    expect(roundingDifference.toFixed()).toBe(expectedDifference);
  },
);

test.each([
  ['grandchildren', { sons: 1 }],
  ['grandfather', { sons: 1 }],
  ['grandmother', { father: 1, sons: 1 }],
  ['halfSiblings', { fullBrothers: 1 }],
  ['halfSiblings', { daughters: 1 }],
  ['halfSiblings', { father: 1, mother: 1 }],
  ['nephews', { wives: 1, daughters: 2 }],
  ['uncles', { husband: 1 }],
])('reports that %s could change the shares of %j', (relative, heirs) => {
  expect(distributeAmong('1', heirs, [relative]).otherRelatives).toEqual([
    { relative, kind: 'affectsShares' },
  ]);
});

test.each([
  ['grandfather', { father: 1 }, ['father']],
  ['grandmother', { mother: 1 }, ['mother']],
  ['halfSiblings', { father: 1 }, ['father']],
  ['halfSiblings', { daughters: 1, fullBrothers: 1 }, ['daughters', 'fullBrothers']],
  ['nephews', { daughters: 1, fullSisters: 1 }, ['fullSisters']],
  ['uncles', { father: 1, sons: 1 }, ['sons']],
])('reports who blocks %s among %j', (relative, heirs, blockedBy) => {
  expect(distributeAmong('1', heirs, [relative]).otherRelatives).toEqual([
    { relative, kind: 'blocked', blockedBy },
  ]);
});

test('reports that nothing remains for an uncle after a husband and a sister', () => {
  expect(
    distributeAmong('1', { husband: 1, fullSisters: 1 }, ['uncles']).otherRelatives[0].kind,
  ).toBe('noResidue');
});
