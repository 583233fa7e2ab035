import { filterObservations, NO_FILTERS } from './filters';

const OBSERVATIONS = [
  { itemCode: 'heart_rate', category: 'physical', authorId: 'anna', localDate: '2027-01-03' },
  {
    itemCode: 'lunch',
    category: 'nutrition',
    authorId: 'maria',
    localDate: '2027-01-02',
    valueText: 'Pea soup',
  },
  {
    itemCode: 'fall',
    category: 'incident',
    authorId: 'anna',
    localDate: '2027-01-01',
    sourceText: 'slipped in the hall',
  },
];

test.each([
  [{}, ['heart_rate', 'lunch', 'fall']],
  [{ category: 'incident' }, ['fall']],
  [{ authorId: 'maria' }, ['lunch']],
  [{ firstDate: '2027-01-02', lastDate: '2027-01-03' }, ['heart_rate', 'lunch']],
  [{ search: 'PULSE' }, ['heart_rate']],
  [{ search: ' soup lunch ' }, ['lunch']],
  [{ search: 'hall' }, ['fall']],
  [{ search: '.*' }, []],
])('%j selects %j', (filters, expectedCodes) => {
  const matches = filterObservations(OBSERVATIONS, { ...NO_FILTERS, ...filters });

  expect(matches.map(({ itemCode }) => itemCode)).toEqual(expectedCodes);
});
