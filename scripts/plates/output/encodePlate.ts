import { renderAsync } from '@resvg/resvg-js';
import sharp, { type Sharp } from 'sharp';

import { createDocument } from '../drawing/svg';
import type { Plate } from '../plate';

export interface EncodedPlate {
  image: Buffer;
  thumbnail: Buffer;
  quality: number;
}

interface Frame {
  width: number;
  height: number;
  margin: number;
}

const IMAGE_FRAME: Frame = { width: 1200, height: 750, margin: 30 };
const THUMBNAIL_FRAME: Frame = { width: 336, height: 210, margin: 5 };

/** 68 pairs of this size stay below 6 MB. */
const PAIR_BUDGET_BYTES = 85_000;
const MAX_QUALITY = 84;
const MIN_QUALITY = 54;
const QUALITY_STEP = 5;
const WEBP_OPTIONS = { alphaQuality: 40, effort: 5, smartSubsample: true };
const THUMBNAIL_QUALITY = 74;

/** A subject that spans half of the canvas still fills the frame without upscaling. */
const SUPERSAMPLING_FACTOR = 2;
const TRANSPARENT = '#00000000';

async function renderSubject(plate: Plate): Promise<Buffer> {
  const rendering = await renderAsync(createDocument(plate.draw()), {
    font: { loadSystemFonts: false },
    fitTo: { mode: 'zoom', value: SUPERSAMPLING_FACTOR },
  });
  return sharp(rendering.asPng())
    .trim({ background: TRANSPARENT, lineArt: true })
    .png({ compressionLevel: 0 })
    .toBuffer();
}

function fitSubject(subject: Buffer, { width, height, margin }: Frame): Sharp {
  return sharp(subject)
    .resize(width - 2 * margin, height - 2 * margin, { fit: 'contain', background: TRANSPARENT })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT });
}

async function encodeWithinBudget(
  subject: Buffer,
  thumbnail: Buffer,
  quality: number,
): Promise<EncodedPlate> {
  const image = await fitSubject(subject, IMAGE_FRAME)
    .webp({ ...WEBP_OPTIONS, quality })
    .toBuffer();
  const isWithinBudget = image.length + thumbnail.length <= PAIR_BUDGET_BYTES;
  if (isWithinBudget || quality <= MIN_QUALITY) return { image, thumbnail, quality };
  return encodeWithinBudget(subject, thumbnail, quality - QUALITY_STEP);
}

/** Lowers the image quality until the pair fits `PAIR_BUDGET_BYTES` or the quality reaches `MIN_QUALITY`. */
export async function encodePlate(plate: Plate): Promise<EncodedPlate> {
  const subject = await renderSubject(plate);
  const thumbnail = await fitSubject(subject, THUMBNAIL_FRAME)
    .sharpen({ sigma: 0.5 })
    .webp({ ...WEBP_OPTIONS, quality: THUMBNAIL_QUALITY })
    .toBuffer();
  return encodeWithinBudget(subject, thumbnail, MAX_QUALITY);
}
