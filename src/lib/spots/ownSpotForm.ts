import { z } from 'zod';

import type { CoastIndex } from '../coast/coastIndex';
import { computeSeawardBearingDeg } from '../coast/seawardBearing';
import { ownSpotNameSchema, type OwnSpot } from './ownSpot';
import { resolveOwnSpotPosition, type OwnSpotPositionError } from './ownSpotPosition';

export interface OwnSpotFormValues {
  name: string;
  coordinates: string;
  /** `null` follows the coastline. */
  correctedBearingDeg: number | null;
}

export type OwnSpotDraft = Omit<OwnSpot, 'id' | 'updatedAtMs'>;

/** The messages of the schema's issues. */
export type OwnSpotFormError = OwnSpotPositionError | 'name_missing' | 'name_too_long';

export function createOwnSpotFormSchema(coast: CoastIndex): z.ZodType<OwnSpotDraft, OwnSpotFormValues> {
  const coordinatesSchema = z.string().transform((text, context) => {
    const result = resolveOwnSpotPosition(coast, text);
    if (!result.error) return result;
    context.addIssue(result.error);
    return z.NEVER;
  });

  return z
    .object({
      name: ownSpotNameSchema,
      coordinates: coordinatesSchema,
      correctedBearingDeg: z.number().nullable(),
    })
    .transform(({ name, coordinates: { position, location }, correctedBearingDeg }) => ({
      name,
      ...position,
      coastBearingDeg: correctedBearingDeg ?? computeSeawardBearingDeg(coast, location),
    }));
}
