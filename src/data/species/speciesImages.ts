import type { ImageRequireSource } from 'react-native';

export const PLATE_ASPECT_RATIO = 1200 / 750;

export interface SpeciesImages {
  plate: ImageRequireSource;
  thumbnail: ImageRequireSource;
  /** The width of the centred animal as a fraction of the plate width. The minimum-size bar spans it. */
  subjectWidthRatio: number;
}
