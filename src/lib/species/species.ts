import type { LocalizedText } from '../text/localizedText';
import type { Season } from '../time/season';

export type LengthMeasure = 'total' | 'carapace' | 'mantle';

/** `poisonous` means poisonous to eat; `venomous` means that spines or tentacles inject venom. */
export type DangerKind = 'poisonous' | 'venomous' | 'biting' | 'electric';

export interface BagLimit {
  count: number;
  scope: 'person' | 'boat' | 'personOrBoat';
}

/** Weight in grams = `a` × (length in centimetres) ^ `b`. */
export interface LengthWeightCoefficients {
  a: number;
  b: number;
}

export interface Species {
  id: string;
  name: LocalizedText;
  /** Null when no Cypriot name is known or it equals the Greek name. */
  nameCypriot: string | null;
  nameLatin: string;
  /** Further names that search accepts. They are not displayed. */
  searchAliases: readonly string[];
  /** The length to which `minSizeCm` and `lengthWeight` apply. */
  lengthMeasure: LengthMeasure;
  /** Null means that no minimum is listed, which does not make a catch legal. */
  minSizeCm: number | null;
  /** The minimum is applied as a precaution: the licence terms are not known to name this species. */
  isMinSizeUnconfirmed: boolean;
  isProtected: boolean;
  isInvasive: boolean;
  /** Taking this species with a speargun is not known to be legal. */
  isSpearingUnconfirmed: boolean;
  /** Most serious first. Empty when no danger is known. */
  dangers: readonly DangerKind[];
  dailyBagLimit: BagLimit | null;
  closedSeasons: readonly Season[];
  /** Some methods are allowed only on the weekdays that `ruleNote` lists. */
  hasRestrictedDays: boolean;
  lengthWeight: LengthWeightCoefficients | null;
  /** The greatest depth recorded worldwide. */
  maxDepthM: number | null;
  lookAlikeIds: readonly string[];
  idNotes: LocalizedText;
  habitat: LocalizedText;
  /** The marks that separate this species from each of its look-alikes. Null when it has none. */
  distinguishingMarks: LocalizedText | null;
  dangerNote: LocalizedText | null;
  /** A rule or legal caution that the other fields cannot express. */
  ruleNote: LocalizedText | null;
}

export interface SpeciesGroup {
  title: LocalizedText;
  members: readonly Species[];
}
