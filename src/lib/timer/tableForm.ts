import { z } from 'zod';

import { parseDecimal } from '../text/parseDecimal';
import {
  createParameterSchema,
  DEFAULT_BEST_HOLD_S,
  DEFAULT_TABLE_CONFIG,
  TABLE_RANGES,
  type TableConfig,
  type TableKind,
  type TableParameter,
} from './breathTable';

const DURATION_STEP_S = 5;

export type TableFormValues = Record<TableParameter, string> & { kind: TableKind };

function createFieldSchema(parameter: TableParameter): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? NaN)
    .pipe(createParameterSchema(parameter));
}

const customFormSchema = z.object({
  kind: z.literal('custom'),
  roundCount: createFieldSchema('roundCount'),
  holdS: createFieldSchema('holdS'),
  recoveryS: createFieldSchema('recoveryS'),
  bestHoldS: createFieldSchema('bestHoldS').or(
    z
      .string()
      .trim()
      .length(0)
      .transform(() => null),
  ),
});

/** The custom fields are hidden for these tables, so an invalid value in one must not block the start. */
const derivedFormSchema = customFormSchema.extend({
  kind: z.enum(['co2', 'o2']),
  roundCount: createFieldSchema('roundCount').catch(DEFAULT_TABLE_CONFIG.roundCount),
  holdS: createFieldSchema('holdS').catch(DEFAULT_TABLE_CONFIG.holdS),
  recoveryS: createFieldSchema('recoveryS').catch(DEFAULT_TABLE_CONFIG.recoveryS),
});

export const tableFormSchema: z.ZodType<TableConfig, TableFormValues> = z.discriminatedUnion('kind', [
  customFormSchema,
  derivedFormSchema,
]);

export function toTableFormValues(config: TableConfig): TableFormValues {
  return {
    kind: config.kind,
    roundCount: String(config.roundCount),
    holdS: String(config.holdS),
    recoveryS: String(config.recoveryS),
    bestHoldS: String(config.bestHoldS ?? ''),
  };
}

/** The next multiple of the step in `direction`, within the range. Text that is no number gives the default. */
export function stepParameter(parameter: TableParameter, text: string, direction: 1 | -1): number {
  const value = parseDecimal(text);
  if (value === null) return DEFAULT_TABLE_CONFIG[parameter] ?? DEFAULT_BEST_HOLD_S;

  const { min, max } = TABLE_RANGES[parameter];
  const step = parameter === 'roundCount' ? 1 : DURATION_STEP_S;
  const stepCount = direction === 1 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return Math.min(max, Math.max(min, stepCount * step));
}
