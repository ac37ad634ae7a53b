import type { LocalizedText } from '../text/localizedText';

export type ContactRole =
  'emergency' | 'rescue' | 'chamber' | 'hospital' | 'dive_medicine' | 'police' | 'fisheries';

export interface Contact {
  id: string;
  label: LocalizedText;
  /** A short code, or a number in E.164 format. */
  phone: string;
  /** Where the service is, or from where the number can be dialled. */
  region: LocalizedText;
}
