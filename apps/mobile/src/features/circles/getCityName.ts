export function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
