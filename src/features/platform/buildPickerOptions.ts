import type { PickerState } from '../../lib/time/pickerSelection';

interface PickerOptions {
  mode: PickerState['mode'];
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The options that the iOS and Android pickers share. */
export function buildPickerOptions({ mode, minimumMs, maximumMs }: PickerState): PickerOptions {
  return {
    mode,
    timeZoneName: 'Asia/Nicosia',
    minimumDate: minimumMs === undefined ? undefined : new Date(minimumMs),
    maximumDate: maximumMs === undefined ? undefined : new Date(maximumMs),
  };
}
