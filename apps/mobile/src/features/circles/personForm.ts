import type { TFunction } from 'i18next';
import { z } from 'zod';

import { catalog } from '@/features/catalog';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/services/api/limits';
import type { CircleFields } from '@/services/api/types';

const MIN_BIRTH_YEAR = 1900;
const MAX_OTHER_CONDITION_COUNT = 15;

interface PersonFormValues {
  personName: string;
  birthYear: string;
  conditionCodes: string[];
  otherConditions: string;
  baselineNotes: string;
  timeZone: string;
}

export function buildPersonFormValues(circle: CircleFields): PersonFormValues {
  const isCode = (condition: string): boolean =>
    catalog.conditions.some(({ code }) => code === condition);
  return {
    personName: circle.personName,
    birthYear: String(circle.birthYear ?? ''),
    conditionCodes: circle.conditions.filter(isCode),
    otherConditions: circle.conditions.filter((condition) => !isCode(condition)).join(', '),
    baselineNotes: circle.baselineNotes ?? '',
    timeZone: circle.timeZone,
  };
}

export function createPersonSchema(
  t: TFunction<'circles'>
): z.ZodType<CircleFields, PersonFormValues> {
  const conditionsError = t('setup.otherConditionsInvalid', { count: MAX_OTHER_CONDITION_COUNT });
  return z
    .object({
      personName: z.string().trim().min(1, t('setup.nameRequired')),
      birthYear: z.string().trim().refine(isValidBirthYear, t('setup.birthYearInvalid')),
      conditionCodes: z.array(z.string()),
      otherConditions: z
        .string()
        .transform(splitConditions)
        .refine(areValidConditions, conditionsError),
      baselineNotes: z
        .string()
        .max(MAX_NOTE_LENGTH, t('setup.baselineNotesTooLong', { count: MAX_NOTE_LENGTH })),
      timeZone: z.string(),
    })
    .transform(({ birthYear, conditionCodes, otherConditions, ...fields }) => ({
      ...fields,
      birthYear: birthYear ? Number(birthYear) : null,
      conditions: [...conditionCodes, ...otherConditions],
    }));
}

function isValidBirthYear(text: string): boolean {
  const year = Number(text);
  return (
    text === '' ||
    (/^\d{4}$/.test(text) && year >= MIN_BIRTH_YEAR && year <= new Date().getFullYear())
  );
}

function splitConditions(text: string): string[] {
  return text
    .split(/[,;\n]/)
    .map((condition) => condition.trim())
    .filter(Boolean);
}

function areValidConditions(conditions: string[]): boolean {
  return (
    conditions.length <= MAX_OTHER_CONDITION_COUNT &&
    conditions.every((condition) => condition.length <= MAX_NAME_LENGTH)
  );
}
