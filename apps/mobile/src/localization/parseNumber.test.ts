import { parseNumber } from './parseNumber';

test.each([
  ['71.4', 71.4],
  ['71,4', 71.4],
  [' 71. ', 71],
  ['７１．４', 71.4],
  ['71.425', 71.425],
  ['0,250', 0.25],
  ['.5', 0.5],
  ['1,200', 1200],
  ['1\u202f200', 1200],
  ['1,200.5', 1200.5],
])('parses %j as %d', (input, value) => {
  expect(parseNumber(input, 6000)).toEqual({ status: 'valid', value });
});

test('reports both readings of a dot before three digits', () => {
  expect(parseNumber('1.200', 6000)).toEqual({ status: 'ambiguous', candidates: [1200, 1.2] });
});

test.each(['', 'abc', '71 4', '7,1,4', '-5', '1e3', '0x10'])('rejects %j', (input) => {
  expect(parseNumber(input, 6000)).toEqual({ status: 'invalid' });
});
