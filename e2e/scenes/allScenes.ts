import { CONDITION_SCENES } from './conditionScenes';
import { GUIDE_SCENES } from './guideScenes';
import { LOG_SCENES } from './logScenes';
import { MAP_SCENES } from './mapScenes';
import { SAFETY_SCENES } from './safetyScenes';

export const SCENES = [...CONDITION_SCENES, ...MAP_SCENES, ...GUIDE_SCENES, ...LOG_SCENES, ...SAFETY_SCENES];

export const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
