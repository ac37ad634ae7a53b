import closedHazard from '../../assets/map/icons/closed-hazard.png';
import closed from '../../assets/map/icons/closed.png';
import fairHazard from '../../assets/map/icons/fair-hazard.png';
import fair from '../../assets/map/icons/fair.png';
import goodHazard from '../../assets/map/icons/good-hazard.png';
import good from '../../assets/map/icons/good.png';
import nightHazard from '../../assets/map/icons/night-hazard.png';
import night from '../../assets/map/icons/night.png';
import poorHazard from '../../assets/map/icons/poor-hazard.png';
import poor from '../../assets/map/icons/poor.png';
import unknownHazard from '../../assets/map/icons/unknown-hazard.png';
import unknown from '../../assets/map/icons/unknown.png';
import windArrow from '../../assets/map/icons/wind-arrow.png';
import type { PinTone } from '../lib/map/spotPin';

export const MAP_IMAGES: Record<PinTone | `${PinTone}-hazard` | 'wind-arrow', number> = {
  closed,
  'closed-hazard': closedHazard,
  fair,
  'fair-hazard': fairHazard,
  good,
  'good-hazard': goodHazard,
  night,
  'night-hazard': nightHazard,
  poor,
  'poor-hazard': poorHazard,
  unknown,
  'unknown-hazard': unknownHazard,
  'wind-arrow': windArrow,
};
