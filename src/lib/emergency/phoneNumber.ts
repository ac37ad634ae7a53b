/** Cyprus, Rome and North America. */
const GROUPING_PATTERNS = [
  /^(\+357)(\d{2})(\d{3})(\d{3})$/,
  /^(\+39)(06)(\d{4})(\d{4})$/,
  /^(\+1)(\d{3})(\d{3})(\d{4})$/,
];
/** No-break spaces keep a number on one line. */
const GROUPED_DIGITS = '$1\u00a0$2\u00a0$3\u00a0$4';

/** Groups the digits of an E.164 number for reading. A short code is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  const pattern = GROUPING_PATTERNS.find((candidate) => candidate.test(phone));
  return pattern ? phone.replace(pattern, GROUPED_DIGITS) : phone;
}
