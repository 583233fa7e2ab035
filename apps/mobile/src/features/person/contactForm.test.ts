import { createI18n } from '@/localization';

import { createContactSchema } from './contactForm';

const t = createI18n('en-US').getFixedT(null, 'person');
const schema = createContactSchema(t);
const fields = { name: 'Dr. Patel', relationship: '', phone: '111' };

test('sends a blank relationship as null', () => {
  expect(schema.parse(fields).relationship).toBeNull();
});

test('cleans a number copied from a contacts app', () => {
  const phone = '\u202a+1\u00a0(312)\u00a0555\u20110142\u202c';

  expect(schema.parse({ ...fields, phone }).phone).toBe('+1 (312) 555-0142');
});

test.each(['555-0142 ext. 12', '555-0142, Ext 12', '555-0142 (x12)', '5550142#12', '5550142,12'])(
  'accepts the extension in "%s"',
  (phone) => {
    expect(schema.safeParse({ ...fields, phone }).success).toBe(true);
  }
);

test.each(['ask Anna', '555-0142 ext.'])('rejects "%s", which cannot be dialed', (phone) => {
  expect(schema.safeParse({ ...fields, phone }).success).toBe(false);
});
