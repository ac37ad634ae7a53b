import { z } from 'zod';

import type { LocationAccess } from '../src/lib/geo/locationFix';
import { LANGUAGES } from '../src/lib/text/localizedText';
import type { FakePosition } from './fakes/createFakeLocation';
import { FORECAST_SCENARIOS } from './fakes/forecast/createFakeFetch';

export const LOCATION_ACCESS_STATES = [
  'precise',
  'approximate',
  'undetermined',
  'denied',
  'services_off',
] as const satisfies LocationAccess[];

const decimalSchema = z.string().trim().min(1).pipe(z.coerce.number());

const positionFieldsSchema = z.tuple([
  decimalSchema.refine((lat) => Math.abs(lat) <= 90),
  decimalSchema.refine((lon) => Math.abs(lon) <= 180),
  decimalSchema.refine((accuracyM) => accuracyM > 0).optional(),
]);

/** Parses `latitude,longitude` with an optional `,accuracy`. Returns `null` for anything else. */
export function parsePosition(text: string): FakePosition | null {
  const { data } = positionFieldsSchema.safeParse(text.split(','));
  return data ? { lat: data[0], lon: data[1], accuracyM: data[2] } : null;
}

export function formatPosition({ lat, lon, accuracyM }: FakePosition): string {
  return (accuracyM ? [lat, lon, accuracyM] : [lat, lon]).join(',');
}

const positionSchema = z
  .string()
  .transform((text) => (text === 'denied' || text === 'none' ? text : parsePosition(text)))
  .refine(
    (position) => position !== null,
    'Expected latitude,longitude[,accuracy in metres], "denied" or "none"',
  );

const instantSchema = z
  .string()
  // The plus sign of an offset decodes as a space unless it is percent-encoded.
  .transform((text) => text.replace(' ', '+'))
  .pipe(z.iso.datetime({ offset: true, error: 'Expected a time with a zone, such as 2027-07-10T06:00:00Z' }))
  .transform(Date.parse);

const parametersSchema = z.strictObject({
  now: instantSchema.optional(),
  position: positionSchema.optional(),
  access: z.enum(LOCATION_ACCESS_STATES).default('precise'),
  network: z.enum(['online', 'offline']).default('online'),
  forecast: z.enum([...FORECAST_SCENARIOS, 'live']).default('sample'),
  notifications: z.enum(['granted', 'denied']).default('granted'),
  theme: z.enum(['light', 'dark', 'sunlight']).optional(),
  language: z.enum(LANGUAGES).optional(),
  notice: z.enum(['skip']).optional(),
  data: z.enum(['sample']).optional(),
  insets: z.enum(['on', 'off']).default('off'),
});

/** The parameters as they appear in the URL. */
export type PreviewQuery = z.input<typeof parametersSchema>;
export type PreviewParameters = z.output<typeof parametersSchema>;

type ParseResult = { isValid: true; parameters: PreviewParameters } | { isValid: false; errors: string[] };

export function parsePreviewParameters(search: string): ParseResult {
  const query = Object.fromEntries(new URLSearchParams(search));
  const result = parametersSchema.safeParse(query);
  if (result.success) return { isValid: true, parameters: result.data };

  const errors = result.error.issues.map(({ path: [name], message }) =>
    typeof name === 'string'
      ? `${name}=${query[name]}: ${message}`
      : `${message}. The parameters are ${Object.keys(parametersSchema.shape).join(', ')}`,
  );
  return { isValid: false, errors };
}

export function formatPreviewQuery(query: PreviewQuery): string {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(entries)}`;
}
