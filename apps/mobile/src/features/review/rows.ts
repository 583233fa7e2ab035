import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import {
  DIASTOLIC_CODE,
  findCatalogItem,
  findPreferredUnit,
  OTHER_CODE,
  SYSTOLIC_CODE,
} from '@/features/catalog';
import { isDoseCode } from '@/features/medications';
import type { ObservationValues, Reading } from '@/features/observations';
import { parseNumber } from '@/localization';
import type { CatalogItem, ObservationCreate, Severity, UserResponse } from '@/services/api/types';

/** A reading as the form holds it, with numbers as the user typed them. */
export interface Row extends Omit<ObservationCreate, 'valueNumber' | 'valueText' | 'severity'> {
  numberText: string;
  valueText: string;
  severity: Severity;
  /** Set if the row has a field for a diastolic pressure. */
  diastolicId: string | null;
  diastolicText: string;
}

export interface RowsFormValues {
  rows: Row[];
}

export function convertToRow(reading: Reading<ObservationValues>): Row {
  const isTextReading =
    reading.valueNumber == null && findTextReading(reading.itemCode, reading.valueText);
  return {
    id: reading.id,
    category: reading.category,
    itemCode: reading.itemCode,
    numberText: String((isTextReading ? reading.valueText : reading.valueNumber) ?? ''),
    unit: reading.unit,
    diastolicId: reading.diastolic?.id ?? null,
    diastolicText: String(reading.diastolic?.valueNumber ?? ''),
    valueText: isTextReading ? '' : (reading.valueText ?? ''),
    adlLevel: reading.adlLevel,
    severity: reading.severity ?? 'none',
    observedAt: reading.observedAt,
    sensitive: reading.sensitive,
    medicationId: reading.medicationId,
    scheduledAt: reading.scheduledAt,
    sourceText: reading.sourceText,
  };
}

export function createRow(item: CatalogItem): Row {
  const { code: itemCode, category } = item;
  const id = createUuid();
  const observedAt = new Date().toISOString();
  return {
    ...convertToRow({ id, itemCode, category, observedAt }),
    diastolicId: deriveDiastolicId(id, itemCode),
    severity: isSymptomOrIncident(item) ? 'mild' : 'none',
  };
}

/** Returns `row` for another item, without the values that mean something else there. */
export function changeItem(row: Row, item: CatalogItem): Row {
  const isSameKind = item.kind === findCatalogItem(row.itemCode)?.kind;
  const isOther = item.code === OTHER_CODE;
  const keepsUnit = isSameKind && item.units.some(({ symbol }) => symbol === row.unit);
  // For a symptom, "none" means "not present", which must not become "mild".
  const problemSeverity = row.severity === 'none' && !isSameKind ? 'mild' : row.severity;
  const itemSeverity = isSymptomOrIncident(item) ? problemSeverity : 'none';
  return {
    ...row,
    itemCode: item.code,
    category: isOther ? row.category : item.category,
    unit: keepsUnit ? row.unit : null,
    numberText: keepsUnit ? row.numberText : '',
    diastolicId: deriveDiastolicId(row.id, item.code),
    diastolicText: '',
    adlLevel: item.kind === 'adl' ? row.adlLevel : null,
    severity: isOther ? row.severity : itemSeverity,
    medicationId: isDoseCode(item.code) ? row.medicationId : null,
  };
}

/** Sets `row.unit` to the preferred unit of `user` if it has none. */
export function addDefaultUnit(row: Row, user: UserResponse): Row {
  const item = findCatalogItem(row.itemCode);
  return { ...row, unit: row.unit ?? (item && findPreferredUnit(item, user)?.symbol) ?? null };
}

/** Returns one observation, or two for a blood pressure. An unreadable number becomes null. */
export function convertToObservations({
  numberText,
  diastolicId,
  diastolicText,
  ...fields
}: Row): ObservationCreate[] {
  const observation = {
    ...fields,
    valueNumber: readNumber(numberText),
    valueText: findTextReading(fields.itemCode, numberText) ?? (fields.valueText.trim() || null),
  };
  if (!diastolicId || !diastolicText.trim()) {
    return [observation];
  }
  const valueNumber = readNumber(diastolicText);
  return [observation, { ...observation, id: diastolicId, itemCode: DIASTOLIC_CODE, valueNumber }];
}

/** Returns the meter display, such as "HI", that `text` names. */
export function findTextReading(
  itemCode: string,
  text: string | null | undefined
): string | undefined {
  return findCatalogItem(itemCode)?.textReadings.find(
    (textReading) => textReading === text?.trim().toUpperCase()
  );
}

/** Every phone derives the same id, so that the server detects two saves of one draft. */
export function deriveDiastolicId(rowId: string, itemCode: string): string | null {
  return itemCode === SYSTOLIC_CODE ? deriveUuid(rowId, deriveUuid.URL) : null;
}

function isSymptomOrIncident({ kind, category }: CatalogItem): boolean {
  return kind === 'symptom' || category === 'incident';
}

function readNumber(text: string): number | null {
  const parsedNumber = parseNumber(text);
  return parsedNumber.status === 'valid' ? parsedNumber.value : null;
}
