import { useState } from 'react';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

/**
 * Returns a function from a form's fields to the id of the row that they create. The server ignores
 * a repeated id, so a retry after a lost response adds no duplicate, and an edited retry is stored.
 */
export function useDerivedId(): (fields: object) => string {
  const [formId] = useState(() => createUuid());
  return (fields) => deriveUuid(JSON.stringify(fields), formId);
}
