import { RefreshControl, View } from 'react-native';

import { FakeMapCanvas } from '../../dev/fakes/FakeMapCanvas';
import type { DateTimePickerProps, PlatformComponents } from '../../src/features/platform/PlatformComponents';

/** A test answers it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', timeMs)`. */
function FakeDateTimePicker(_props: DateTimePickerProps) {
  return <View testID="date-time-picker" />;
}

export const FAKE_COMPONENTS: PlatformComponents = {
  RefreshControl,
  DateTimePicker: FakeDateTimePicker,
  MapCanvas: FakeMapCanvas,
};
