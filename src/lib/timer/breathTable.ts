import { z } from 'zod';

export const TABLE_KINDS = ['custom', 'co2', 'o2'] as const;

export const TABLE_RANGES = {
  roundCount: { min: 1, max: 20 },
  holdS: { min: 10, max: 600 },
  recoveryS: { min: 10, max: 600 },
  bestHoldS: { min: 30, max: 600 },
} as const;

/** Training limits. Sources: docs/timer-and-emergency.md. */
export const ADVISED_MAX_ROUND_COUNT = 8;
export const CO2_HOLD_PERCENT = 50;
export const O2_MAX_HOLD_PERCENT = 80;

/** Low on purpose: it applies until the user enters a best hold. */
export const DEFAULT_BEST_HOLD_S = 60;

const CO2_LAST_RECOVERY_S = 30;
const CO2_RECOVERY_STEP_S = 15;
const O2_HOLD_STEP_PERCENT = 5;
const O2_RECOVERY_S = 120;

export type TableKind = (typeof TABLE_KINDS)[number];
export type TableParameter = keyof typeof TABLE_RANGES;

export function createParameterSchema(parameter: TableParameter): z.ZodInt {
  return z.int().min(TABLE_RANGES[parameter].min).max(TABLE_RANGES[parameter].max);
}

export const tableConfigSchema = z.object({
  kind: z.enum(TABLE_KINDS),
  roundCount: createParameterSchema('roundCount'),
  holdS: createParameterSchema('holdS'),
  recoveryS: createParameterSchema('recoveryS'),
  bestHoldS: createParameterSchema('bestHoldS').nullable(),
});

const roundSchema = tableConfigSchema.pick({ holdS: true, recoveryS: true });

export const breathTableSchema = z.object({
  kind: z.enum(TABLE_KINDS),
  rounds: z.array(roundSchema).min(TABLE_RANGES.roundCount.min).max(TABLE_RANGES.roundCount.max),
});

/** A CO2 or O2 table reads only `bestHoldS`; a custom table reads the other parameters. */
export type TableConfig = z.infer<typeof tableConfigSchema>;
export type Round = z.infer<typeof roundSchema>;
export type BreathTable = z.infer<typeof breathTableSchema>;

export const DEFAULT_TABLE_CONFIG: TableConfig = {
  kind: 'custom',
  roundCount: 6,
  holdS: 45,
  recoveryS: 90,
  bestHoldS: null,
};

function getPercentOfBestHoldS({ bestHoldS }: TableConfig, percent: number): number {
  return Math.floor(((bestHoldS ?? DEFAULT_BEST_HOLD_S) * percent) / 100);
}

function buildRound(config: TableConfig, laterRoundCount: number): Round {
  switch (config.kind) {
    case 'custom':
      return { holdS: config.holdS, recoveryS: config.recoveryS };
    case 'co2':
      return {
        holdS: getPercentOfBestHoldS(config, CO2_HOLD_PERCENT),
        recoveryS: CO2_LAST_RECOVERY_S + laterRoundCount * CO2_RECOVERY_STEP_S,
      };
    case 'o2':
      return {
        holdS: getPercentOfBestHoldS(config, O2_MAX_HOLD_PERCENT - laterRoundCount * O2_HOLD_STEP_PERCENT),
        recoveryS: O2_RECOVERY_S,
      };
  }
}

export function buildBreathTable(config: TableConfig): BreathTable {
  const length = config.kind === 'custom' ? config.roundCount : ADVISED_MAX_ROUND_COUNT;
  return {
    kind: config.kind,
    rounds: Array.from({ length }, (_, roundIndex) => buildRound(config, length - 1 - roundIndex)),
  };
}

export function getTotalDurationS(rounds: readonly Round[]): number {
  return rounds.reduce((totalS, round) => totalS + round.holdS + round.recoveryS, 0);
}

export function getTotalHoldS(rounds: readonly Round[]): number {
  return rounds.reduce((totalS, round) => totalS + round.holdS, 0);
}

export function getLongestHoldS(rounds: readonly Round[]): number {
  return Math.max(0, ...rounds.map((round) => round.holdS));
}
