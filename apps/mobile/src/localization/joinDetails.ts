/** Joins the non-empty parts of a title or subtitle: "9:10 AM · Maria". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
