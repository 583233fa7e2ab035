import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export function createEmailSchema(t: TFunction<'auth'>): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('emailInvalid') }));
}
