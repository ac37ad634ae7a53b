import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FirstAidTopic } from '../lib/emergency/firstAid';
import type { Coordinates } from '../lib/geo/coordinates';

export type TabRoutes = {
  Today: undefined;
  Map: { spotId?: string; zoneId?: string } | undefined;
  Fish: undefined;
  Log: undefined;
  More: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Crash: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SpotDetail: { spotId: string; dayStartMs?: number };
  Week: undefined;
  OwnSpots: undefined;
  OwnSpotForm: { position?: Coordinates; spotId?: string } | undefined;
  Trip: { spotId: string };
  SpeciesDetail: { speciesId: string };
  Rules: undefined;
  CatchForm: { speciesId?: string; catchId?: string } | undefined;
  LogSummary: undefined;
  Inspection: undefined;
  Backup: undefined;
  Timer: undefined;
  TimerHistory: undefined;
  Emergency: undefined;
  FirstAid: { topic: FirstAidTopic };
  Settings: undefined;
  About: undefined;
  SafetyNotice: undefined;
};

// Screens and features read the routes through these global types, so they need no import from this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
    interface TabParamList extends TabRoutes {}
  }
}
