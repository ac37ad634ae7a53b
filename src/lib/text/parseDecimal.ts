const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a typed, non-negative number, or returns `null`. A comma is a decimal separator, because a Greek
 * keypad has no point. The whole text is validated: `parseFloat('1,5')` is 1 and `Number('')` is 0.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
