import catalogSeed from '@/services/api/generated/catalog.json';
import type { Catalog, CatalogItem, Unit, UserResponse } from '@/services/api/types';

export const OTHER_CODE = 'other';
export const SYSTOLIC_CODE = 'blood_pressure_systolic';
export const DIASTOLIC_CODE = 'blood_pressure_diastolic';

export const catalog = catalogSeed as Catalog;

const itemsByCode = new Map(catalog.items.map((item) => [item.code, item]));

/** Returns undefined for an item that the server added after this version of the app was built. */
export function findCatalogItem(code: string): CatalogItem | undefined {
  return itemsByCode.get(code);
}

export function findUnit(itemCode: string, symbol: string | null | undefined): Unit | undefined {
  return findCatalogItem(itemCode)?.units.find((unit) => unit.symbol === symbol);
}

export function findPreferredUnit(item: CatalogItem, user: UserResponse): Unit | undefined {
  const isPreferred = (unit: Unit): boolean =>
    unit.system === user.unitSystem || unit.symbol === user.glucoseUnit;
  return item.units.find(isPreferred) ?? item.units[0];
}

/** Returns the label of a condition code, or `condition` itself if it is free text. */
export function getConditionLabel(condition: string): string {
  return catalog.conditions.find(({ code }) => code === condition)?.label ?? condition;
}

export function splitSearchTerms(search: string): string[] {
  return search.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Whether the label or a synonym of `item` contains `term`, which must be in lower case. */
export function matchesSearchTerm(item: CatalogItem, term: string): boolean {
  return [item.label, ...item.synonyms].some((name) => name.toLowerCase().includes(term));
}

/** Converts a catalog value to `unit`, at that unit's display precision. */
export function convertFromCanonical(value: number, { factor, offset, decimals }: Unit): number {
  return Number((value / factor + offset).toFixed(decimals));
}
