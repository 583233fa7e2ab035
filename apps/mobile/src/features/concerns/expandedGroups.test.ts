import type { ConcernGroup, ConcernResponse } from '@/services/api/types';

import { listExpandedGroups } from './expandedGroups';

const TODAY = '2026-06-10';

function buildGroup(fields: Partial<ConcernResponse> = {}, openCount = 1) {
  const concern = { severity: 'moderate', localDate: '2026-06-08', ...fields };
  return { concern, openCount } as ConcernGroup;
}

test('only the first of several older groups is expanded', () => {
  expect(listExpandedGroups([buildGroup(), buildGroup()], TODAY)).toHaveLength(1);
});

test.each([{ severity: 'severe' as const }, { localDate: TODAY }])(
  'a later group with %j is expanded too',
  (fields) => {
    expect(listExpandedGroups([buildGroup(), buildGroup(fields)], TODAY)).toHaveLength(2);
  }
);

test('an acknowledged group is skipped', () => {
  const openGroup = buildGroup();

  expect(listExpandedGroups([buildGroup({ severity: 'severe' }, 0), openGroup], TODAY)).toEqual([
    openGroup,
  ]);
});
