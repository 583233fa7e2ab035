import { findCatalogItem, SYSTOLIC_CODE } from '@/features/catalog';
import { groupReadings } from '@/features/observations';

import { buildSaveRequest, createMessageDraft, mergeDrafts } from './reviewDraft';
import { createRow } from './rows';

function buildDraft(...itemCodes) {
  const drafts = itemCodes.map((itemCode) => ({ id: `${itemCode}-id`, itemCode }));
  return createMessageDraft({ id: 'message-id', review: { drafts, isSharedByDefault: true } });
}

test('an unchanged review shares its message', () => {
  expect(buildSaveRequest(buildDraft('cough')).shareMessage).toBe(true);
});

test('removing a row keeps the message private', () => {
  const draft = buildDraft('cough', 'fall');

  expect(buildSaveRequest({ ...draft, rows: draft.rows.slice(1) }).shareMessage).toBe(false);
});

test('a sensitive row keeps the message private', () => {
  const draft = buildDraft('cough');
  const rows = [{ ...draft.rows[0], sensitive: true }];

  expect(buildSaveRequest({ ...draft, rows }).shareMessage).toBe(false);
});

test('stored edits replace the extracted rows', () => {
  const storedDraft = buildDraft('cough');

  expect(mergeDrafts(buildDraft('cough', 'fall'), storedDraft)).toBe(storedDraft);
});

test('rows of a late extraction join the rows that were added manually', () => {
  const storedDraft = { ...buildDraft('cough'), extractedIds: [] };

  const { rows } = mergeDrafts(buildDraft('fall'), storedDraft);

  expect(rows.map((row) => row.itemCode)).toEqual(['fall', 'cough']);
});

test('blood pressures with the same time keep their own bottom numbers', () => {
  const rows = ['', '95', '80'].map((diastolicText) => ({
    ...createRow(findCatalogItem(SYSTOLIC_CODE)),
    observedAt: '2027-01-01T08:00:00Z',
    diastolicText,
  }));

  const readings = groupReadings(buildSaveRequest({ ...buildDraft(), rows }).observations);

  expect(readings.map(({ diastolic }) => diastolic?.valueNumber)).toEqual([undefined, 95, 80]);
});

test('two reviews of one top number give its bottom number the same id', () => {
  const [firstRow] = buildDraft(SYSTOLIC_CODE).rows;
  const [secondRow] = buildDraft(SYSTOLIC_CODE).rows;

  expect(firstRow.diastolicId).not.toBeNull();
  expect(secondRow.diastolicId).toBe(firstRow.diastolicId);
});
