import { findUnit } from '@/features/catalog';
import { createI18n } from '@/localization';

import { createRangeSchema } from './rangeForm';

const t = createI18n('en-US').getFixedT(null, 'person');
const schema = createRangeSchema(t, findUnit('temperature', '°C')!);

test('accepts either decimal separator', () => {
  expect(schema.parse({ min: '35,5', max: ' 37.2' })).toEqual({ min: 35.5, max: 37.2 });
});

test.each(['', 'warm', '98.6'])('names the bounds for "%s"', (max) => {
  const { error } = schema.safeParse({ min: '36', max });

  expect(error?.issues[0]?.message).toBe('Enter a number from 30 to 44.');
});

test('rejects a highest value that is not above the lowest', () => {
  const { error } = schema.safeParse({ min: '37', max: '37' });

  expect(error?.issues).toMatchObject([
    { path: ['max'], message: 'This must be above the lowest.' },
  ]);
});
