import { catalog, matchesSearchTerm, splitSearchTerms } from '@/features/catalog';
import type { LocalDate } from '@/localization';
import type { Category, ObservationResponse } from '@/services/api/types';

/** The query parameters of the observation list. Both dates are inclusive. */
export interface RecordFilters {
  category: Category | null;
  authorId: string | null;
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
  search: string;
}

export const NO_FILTERS: RecordFilters = {
  category: null,
  authorId: null,
  firstDate: null,
  lastDate: null,
  search: '',
};

export function hasFilters(filters: RecordFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Filters the cache as the server filters older dates. */
export function filterObservations(
  observations: ObservationResponse[],
  { category, authorId, firstDate, lastDate, search }: RecordFilters
): ObservationResponse[] {
  const termMatchers = splitSearchTerms(search).map(createTermMatcher);
  return observations.filter(
    (observation) =>
      (!category || observation.category === category) &&
      (!authorId || observation.authorId === authorId) &&
      (!firstDate || observation.localDate >= firstDate) &&
      (!lastDate || observation.localDate <= lastDate) &&
      termMatchers.every((matchesTerm) => matchesTerm(observation))
  );
}

function createTermMatcher(term: string): (observation: ObservationResponse) => boolean {
  const items = catalog.items.filter((item) => matchesSearchTerm(item, term));
  const itemCodes = new Set(items.map(({ code }) => code));
  return ({ itemCode, valueText, medicationName, sourceText }) =>
    itemCodes.has(itemCode) ||
    [valueText, medicationName, sourceText].some((text) => text?.toLowerCase().includes(term));
}
