import { DIASTOLIC_CODE, SYSTOLIC_CODE } from '@/features/catalog';
import type { ObservationCreate, ObservationResponse } from '@/services/api/types';

/** A saved observation, a draft, or a row that is still in the outbox. */
export type ObservationValues = ObservationCreate &
  Partial<Pick<ObservationResponse, 'createdAt' | 'itemLabel' | 'medicationName'>>;

/** What users see as one entry: an observation, or a systolic one joined with its diastolic. */
export type Reading<Observation extends ObservationValues = ObservationResponse> = Observation & {
  diastolic?: Observation;
};

export function groupReadings<Observation extends ObservationValues>(
  observations: Observation[]
): Reading<Observation>[] {
  const indexByPairKey = (itemCode: string): Map<string, Observation> =>
    new Map(
      observations.filter((row) => row.itemCode === itemCode).map((row) => [getPairKey(row), row])
    );
  const systolics = indexByPairKey(SYSTOLIC_CODE);
  const diastolics = indexByPairKey(DIASTOLIC_CODE);

  return observations
    .filter((row) => row.itemCode !== DIASTOLIC_CODE || !systolics.has(getPairKey(row)))
    .map((row) =>
      row.itemCode === SYSTOLIC_CODE ? { ...row, diastolic: diastolics.get(getPairKey(row)) } : row
    );
}

export function getObservationIds({ id, diastolic }: Reading): string[] {
  return diastolic ? [id, diastolic.id] : [id];
}

function getPairKey({ observedAt, createdAt }: ObservationValues): string {
  return `${observedAt} ${createdAt}`;
}
