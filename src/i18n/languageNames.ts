import type { LocalizedText } from '../lib/text/localizedText';

/** Each language in its own words, so that a user can find it from the other one. */
export const LANGUAGE_NAMES: LocalizedText = { en: 'English', el: 'Ελληνικά' };
