import {
  isRefreshDue,
  sortByRefreshPriority,
  type ForecastFailure,
  type RefreshContext,
  type RefreshMode,
} from '../../lib/forecast/refreshPolicy';
import { getRequestPosition } from '../../lib/forecast/requestPosition';
import type { Spot } from '../../lib/spots/spot';

/** The mutable bookkeeping of one pass over the spots. */
export interface RefreshRun {
  mode: RefreshMode;
  queue: Spot[];
  /** The request keys of the spots that were taken from the queue and still exist. */
  startedKeys: Set<string>;
  /** One entry per finished spot, in order; null is a success. */
  attemptFailures: (ForecastFailure | null)[];
  totalCount: number;
  hasCacheWriteFailed: boolean;
}

export interface RefreshProgress {
  /** `manual` as soon as a manual refresh joins the run. */
  mode: RefreshMode;
  completedCount: number;
  totalCount: number;
}

export interface RefreshOutcome {
  mode: RefreshMode;
  updatedCount: number;
  /** Includes the spots that were not attempted because the run stopped. */
  failedCount: number;
  /** The last failure of the run, or null when every spot was updated. */
  failure: ForecastFailure | null;
  /** Some new data is in memory only, and will be gone after a restart. */
  hasCacheWriteFailed: boolean;
}

/** Differs for an own spot that moved, so that one run can fetch it again. */
function getRequestKey(spot: Spot): string {
  const { lat, lon } = getRequestPosition(spot);
  return `${spot.id}@${lat},${lon}`;
}

export function createRefreshRun(): RefreshRun {
  return {
    mode: 'automatic',
    queue: [],
    startedKeys: new Set(),
    attemptFailures: [],
    totalCount: 0,
    hasCacheWriteFailed: false,
  };
}

function replaceQueue(run: RefreshRun, queue: Spot[]): void {
  run.totalCount += queue.length - run.queue.length;
  run.queue = queue;
}

/** Adds the spots that are due and that `run` has neither started nor queued. */
export function enqueueDueSpots(run: RefreshRun, spots: readonly Spot[], context: RefreshContext): void {
  const knownKeys = new Set([...run.startedKeys, ...run.queue.map(getRequestKey)]);
  const dueSpots = spots.filter((spot) => !knownKeys.has(getRequestKey(spot)) && isRefreshDue(spot, context));
  replaceQueue(run, sortByRefreshPriority([...run.queue, ...dueSpots], context));
  if (context.mode === 'manual') run.mode = 'manual';
}

export function dequeueSpot(run: RefreshRun): Spot | undefined {
  const spot = run.queue.shift();
  if (spot) run.startedKeys.add(getRequestKey(spot));
  return spot;
}

/** Drops every spot that is not in `spots` from `run`, including the one whose request is in flight. */
export function retainSpots(run: RefreshRun, spots: readonly Spot[]): void {
  const retainedKeys = new Set(spots.map(getRequestKey));
  const retainedQueue = run.queue.filter((spot) => retainedKeys.has(getRequestKey(spot)));
  replaceQueue(run, retainedQueue);
  run.startedKeys = new Set([...run.startedKeys].filter((key) => retainedKeys.has(key)));
}

export function isSpotRetained(run: RefreshRun, startedSpot: Spot): boolean {
  return run.startedKeys.has(getRequestKey(startedSpot));
}

export function getProgress({ mode, attemptFailures, totalCount }: RefreshRun): RefreshProgress {
  return { mode, completedCount: attemptFailures.length, totalCount };
}

export function getOutcome({
  mode,
  attemptFailures,
  totalCount,
  hasCacheWriteFailed,
}: RefreshRun): RefreshOutcome {
  const updatedCount = attemptFailures.filter((failure) => failure === null).length;
  return {
    mode,
    updatedCount,
    failedCount: totalCount - updatedCount,
    failure: attemptFailures.findLast((failure) => failure !== null) ?? null,
    hasCacheWriteFailed,
  };
}
