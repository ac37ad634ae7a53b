import type { LocalizedText } from '../../../lib/text/localizedText';

export const PROTECTED_SEAS_SOURCE: LocalizedText = {
  en: 'ProtectedSeas Navigator',
  el: 'ProtectedSeas Navigator',
};

export const OPEN_STREET_MAP_SOURCE: LocalizedText = { en: 'OpenStreetMap', el: 'OpenStreetMap' };

export const ESTIMATED_RADIUS_SOURCE: LocalizedText = {
  en: 'Centre from OpenStreetMap, radius estimated',
  el: 'Κέντρο από το OpenStreetMap, ακτίνα κατ’ εκτίμηση',
};

/** Model-recalled positions. */
export const UNVERIFIED_SOURCE: LocalizedText = {
  en: 'Estimated, not checked against a chart',
  el: 'Εκτίμηση, χωρίς έλεγχο σε ναυτικό χάρτη',
};

export function buildAviationSource(areaCode: string): LocalizedText {
  return { en: `Aviation area ${areaCode} (openAIP)`, el: `Αεροναυτική περιοχή ${areaCode} (openAIP)` };
}
