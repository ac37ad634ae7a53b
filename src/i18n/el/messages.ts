import type { EN_MESSAGES } from '../en/messages';
import { about } from './about';
import { backup } from './backup';
import { catchForm } from './catchForm';
import { conditions } from './conditions';
import { emergency } from './emergency';
import { gps } from './gps';
import { inspection } from './inspection';
import { log } from './log';
import { map } from './map';
import { more } from './more';
import { ownSpots } from './ownSpots';
import { rules } from './rules';
import { settings } from './settings';
import { species } from './species';
import { spot } from './spot';
import { timer } from './timer';
import { today } from './today';
import { trip } from './trip';
import { week } from './week';
import { zones } from './zones';
import { channels, common, compass, tabs } from './common';
import { crash, safety } from './safety';

export const EL_MESSAGES: typeof EN_MESSAGES = {
  about,
  backup,
  catchForm,
  channels,
  common,
  compass,
  conditions,
  crash,
  emergency,
  gps,
  inspection,
  log,
  map,
  more,
  ownSpots,
  rules,
  safety,
  settings,
  species,
  spot,
  tabs,
  timer,
  today,
  trip,
  week,
  zones,
};
