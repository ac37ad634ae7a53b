import type { Coordinates } from './coordinates';

export type CoordinatesError =
  | 'incomplete'
  | 'unreadable'
  | 'ambiguous_commas'
  | 'minutes_out_of_range'
  | 'degrees_out_of_range'
  | 'link_without_position';

type Result<T> = { value: T; error?: undefined } | { value?: undefined; error: CoordinatesError };

const MAX_TEXT_LENGTH = 2000;

// Greek Β and Α are north and east. Greek Ν and Ε are typed as lookalikes of the Latin letters.
const LATITUDE_WORD = /^(n|s|β|ν|north|south|lat|latitude)$/;
const LONGITUDE_WORD = /^(e|w|α|ε|δ|east|west|lon|lng|long|longitude)$/;
const SOUTH_WORD = /^(s|south)$/;
const WEST_WORD = /^(w|δ|west)$/;

const WORDS = /\p{L}+/gu;
/** A hyphen directly after a digit separates degrees from minutes, as in navigational warnings. */
const SEPARATORS = /[°º˚'′’‘´΄ʹ"″”“;:=/|()[\]]|(?<=\d)-/g;
const NUMBER = /^[+-]?\d+(\.\d+)?$/;

const LINK = /https?:\/\/|^geo:/;
/** In a Google Maps link, `!3d` and `!4d` hold the pin, and the pair after `@` only the centre of the view. */
const LINK_PIN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const LINK_PAIR = /[=@:/](-?\d+\.\d+)(?:,|%2c)(?:\+|%20)?(-?\d+\.\d+)/;

/** Splits a run without spaces into numbers with decimal points. Returns `null` when its commas are ambiguous. */
function splitNumbers(run: string): string[] | null {
  const parts = run.split(',').filter((part) => part !== '');
  if (run.includes('.') || parts.length <= 1) return parts;
  if (parts.length === 2) return [parts.join('.')];
  return parts.length === 4 ? [`${parts[0]}.${parts[1]}`, `${parts[2]}.${parts[3]}`] : null;
}

function parseNumbers(text: string): Result<string[]> {
  const numbers: string[] = [];
  for (const run of text.split(/\s+/)) {
    const runNumbers = splitNumbers(run);
    if (!runNumbers) return { error: 'ambiguous_commas' };
    numbers.push(...runNumbers);
  }
  return numbers.every((number) => NUMBER.test(number)) ? { value: numbers } : { error: 'unreadable' };
}

/** `numbers` holds degrees, then optionally minutes and seconds. Only the last may have a fraction. */
function parseAngleDeg(numbers: readonly string[], isNegativeHemisphere: boolean): Result<number> {
  const hasInnerFraction = numbers.slice(0, -1).some((number) => number.includes('.'));
  if (numbers.length > 3 || hasInnerFraction) return { error: 'unreadable' };
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  if ([minutes, seconds].some((part) => part < 0 || part >= 60)) return { error: 'minutes_out_of_range' };
  const magnitudeDeg = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  return { value: isNegativeHemisphere || numbers[0].startsWith('-') ? -magnitudeDeg : magnitudeDeg };
}

/** The numbers of the two angles. Words separate them; without words, each has half of the numbers. */
function splitAngles(text: string): Result<string[][]> {
  const groups: string[][] = [];
  for (const groupText of text.split(WORDS)) {
    const { value: numbers, error } = parseNumbers(groupText);
    if (error) return { error };
    if (numbers.length > 0) groups.push(numbers);
  }
  if (groups.length >= 2) return groups.length === 2 ? { value: groups } : { error: 'unreadable' };
  const numbers = groups.flat();
  if (text.match(WORDS) || numbers.length === 0 || numbers.length % 2 === 1) return { error: 'incomplete' };
  return { value: [numbers.slice(0, numbers.length / 2), numbers.slice(numbers.length / 2)] };
}

function parseAnglePair(text: string): Result<Coordinates> {
  const words: string[] = text.match(WORDS) ?? [];
  if (!words.every((word) => LATITUDE_WORD.test(word) || LONGITUDE_WORD.test(word))) {
    return { error: 'unreadable' };
  }
  const { value: angles, error } = splitAngles(text);
  if (error) return { error };

  const isLongitudeFirst =
    LONGITUDE_WORD.test(words[0] ?? '') && words.some((word) => LATITUDE_WORD.test(word));
  const [latNumbers, lonNumbers] = isLongitudeFirst ? angles.reverse() : angles;
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  const lat = parseAngleDeg(latNumbers, hasWord(SOUTH_WORD));
  if (lat.error) return { error: lat.error };
  const lon = parseAngleDeg(lonNumbers, hasWord(WEST_WORD));
  if (lon.error) return { error: lon.error };
  if (Math.abs(lat.value) > 90 || Math.abs(lon.value) > 180) return { error: 'degrees_out_of_range' };
  return { value: { lat: lat.value, lon: lon.value } };
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, with a decimal point or comma,
 * or a map link that contains a position. Latitude comes first unless hemisphere letters say otherwise.
 */
export function parseCoordinates(input: string): Result<Coordinates> {
  if (input.length > MAX_TEXT_LENGTH) return { error: 'unreadable' };
  const text = input.trim().toLowerCase();
  if (!LINK.test(text)) return parseAnglePair(text.replace(SEPARATORS, ' ').replaceAll('−', '-'));
  const match = LINK_PIN.exec(text) ?? LINK_PAIR.exec(text);
  return match ? parseAnglePair(`${match[1]} ${match[2]}`) : { error: 'link_without_position' };
}
