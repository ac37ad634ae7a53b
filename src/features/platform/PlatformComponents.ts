import { createContext, useContext, type ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

import type { MapCanvasProps } from '../../map/MapCanvasProps';

import type { PickerState } from '../../lib/time/pickerSelection';

/**
 * A modal picker that opens when it mounts; unmount it from either callback. It shows Cyprus time, whatever the
 * phone's time zone. `date` mode keeps the time of day of `valueMs`, and `time` mode keeps its calendar day.
 */
export interface DateTimePickerProps extends PickerState {
  /** `timeMs` is clamped to `minimumMs` and `maximumMs`. */
  onConfirm(timeMs: number): void;
  onCancel(): void;
}

/** Components that only a phone implements. An entry point passes them to `App`. */
export interface PlatformComponents {
  RefreshControl: ComponentType<RefreshControlProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapCanvas: ComponentType<MapCanvasProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = useContext(PlatformComponentsContext);
  if (!components) throw new Error('usePlatformComponents requires a PlatformComponentsContext provider');
  return components;
}
