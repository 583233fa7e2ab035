import {
  catalog,
  DIASTOLIC_CODE,
  findCatalogItem,
  matchesSearchTerm,
  OTHER_CODE,
  splitSearchTerms,
} from '@/features/catalog';
import type { CatalogItem, Category } from '@/services/api/types';

const MAX_SUGGESTION_COUNT = 20;
const COMMON_CODES = [
  'blood_pressure_systolic',
  'temperature',
  'pain',
  'unspecified_meal',
  'fluid_intake',
  'medication_taken',
  'fall',
];

// The systolic item stands for the pair, and "other" follows every list.
const LISTED_ITEMS = catalog.items.filter(
  ({ code }) => code !== DIASTOLIC_CODE && code !== OTHER_CODE
);

/** Returns what `conditions` call for daily, then common items, then the rest of their items. */
export function suggestItems(conditions: string[]): CatalogItem[] {
  const dailyCodes = catalog.conditions
    .filter(({ code }) => conditions.includes(code))
    .flatMap(({ dailyItemCodes }) => dailyItemCodes);
  const firstItems = [...dailyCodes, ...COMMON_CODES].flatMap(
    (code) => findCatalogItem(code) ?? []
  );
  const relatedItems = LISTED_ITEMS.filter((item) => isRelated(item, conditions));
  return [...new Set([...firstItems, ...relatedItems])].slice(0, MAX_SUGGESTION_COUNT);
}

export function listCategoryItems(category: Category, conditions: string[]): CatalogItem[] {
  const items = LISTED_ITEMS.filter((item) => item.category === category);
  return moveToFront(items, (item) => isRelated(item, conditions));
}

export function searchItems(search: string, conditions: string[]): CatalogItem[] {
  const terms = splitSearchTerms(search);
  const matches = LISTED_ITEMS.filter((item) =>
    terms.every((term) => matchesSearchTerm(item, term))
  );
  return moveToFront(
    moveToFront(matches, (item) => isRelated(item, conditions)),
    (item) => item.label.toLowerCase().startsWith(terms.join(' '))
  );
}

function isRelated(item: CatalogItem, conditions: string[]): boolean {
  return item.conditions.some((condition) => conditions.includes(condition));
}

function moveToFront(items: CatalogItem[], isFirst: (item: CatalogItem) => boolean): CatalogItem[] {
  return [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];
}
