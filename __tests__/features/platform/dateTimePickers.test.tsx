import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { AndroidDateTimePicker } from '../../../src/features/platform/AndroidDateTimePicker';
import { IosDateTimePicker } from '../../../src/features/platform/IosDateTimePicker';
import { I18nContext } from '../../../src/i18n/I18nContext';
import { createLocalizer } from '../../../src/i18n/localizer';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings/settings';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const localizer = createLocalizer(DEFAULT_SETTINGS, 'en');
const SELECTED_DATE = new Date('2027-07-10T07:30:00+03:00');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 180 } };
const props = {
  mode: 'time' as const,
  valueMs: Date.parse('2027-07-10T09:00:00+03:00'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function Providers({ children }: PropsWithChildren) {
  return <I18nContext value={localizer}>{children}</I18nContext>;
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  function openDialog() {
    render(<AndroidDateTimePicker {...props} />, { wrapper: Providers });
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  it('opens a 24-hour dialog in Cyprus time', () => {
    expect(openDialog()).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'Asia/Nicosia' });
  });

  it('confirms the selected time', () => {
    openDialog().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);
    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE.getTime());
  });

  it('does not reopen when its parent renders again', () => {
    openDialog();
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    openDialog();
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('IosDateTimePicker', () => {
  function selectTime() {
    render(<IosDateTimePicker {...props} />, { wrapper: Providers });
    const [spinnerProps] = jest.mocked(NativePicker).mock.calls[0];
    return act(async () => spinnerProps.onValueChange?.(CHANGE_EVENT, SELECTED_DATE));
  }

  it('confirms the selected time on Done', async () => {
    await selectTime();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE.getTime()]]);
  });

  it('discards the selected time on Close', async () => {
    await selectTime();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
