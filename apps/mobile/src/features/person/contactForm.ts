import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CareContactOutput } from '@/services/api/types';

// At least three digits with usual separators, then optionally "ext. 12", "x12", "#12" or ",12".
const PHONE_PATTERN = /^\(?\+?[ ().-]*(\d[ ()./-]*){3,}([, ]*(ext(ension)?\.?|[x#,]) *\d+\)?)?$/;

export function createContactSchema(
  t: TFunction<'person'>
): z.ZodType<CareContactOutput, Record<keyof CareContactOutput, string>> {
  return z.object({
    name: z.string().trim().min(1, t('contacts.nameRequired')),
    relationship: z.string().transform((text) => text.trim() || null),
    phone: z.string().overwrite(normalizePhone).regex(PHONE_PATTERN, t('contacts.phoneInvalid')),
  });
}

/** A number copied from a contacts app has direction marks and non-breaking spaces and hyphens. */
function normalizePhone(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .trim();
}
