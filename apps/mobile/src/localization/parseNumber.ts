type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; candidates: [number, number] }
  | { status: 'invalid' };

const DOT_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}\.\d{3}$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, '’]\d{3})+(\.\d+)?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a typed, non-negative number in either decimal convention, whatever the phone's locale:
 * "71,4" is 71.4 and "1,200" is 1200. "1.200" is ambiguous if 1200 does not exceed `maxValue`.
 */
export function parseNumber(input: string, maxValue = 0): ParsedNumber {
  const text = input.normalize('NFKC').trim();
  const groupedValue = Number(text.replace('.', ''));
  if (DOT_BEFORE_THREE_DIGITS.test(text) && groupedValue <= maxValue) {
    return { status: 'ambiguous', candidates: [groupedValue, Number(text)] };
  }
  if (GROUPED_THOUSANDS.test(text)) {
    return { status: 'valid', value: Number(text.replace(/[^\d.]/g, '')) };
  }
  if (DECIMAL.test(text)) {
    return { status: 'valid', value: Number(text.replace(',', '.')) };
  }
  return { status: 'invalid' };
}
