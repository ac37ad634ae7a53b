const CYPRUS_NUMBER_PATTERN = /^(\+357)(\d{2})(\d{3})(\d{3})$/;
const NORTH_AMERICAN_NUMBER_PATTERN = /^(\+1)(\d{3})(\d{3})(\d{4})$/;
/** No-break spaces keep a number on one line. */
const GROUPED_DIGITS = '$1\u00a0$2\u00a0$3\u00a0$4';

/** Groups the digits of an E.164 number for reading. A short code is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone
    .replace(CYPRUS_NUMBER_PATTERN, GROUPED_DIGITS)
    .replace(NORTH_AMERICAN_NUMBER_PATTERN, GROUPED_DIGITS);
}
