import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import { applyPickerSelection } from '../../lib/time/pickerSelection';
import { usePalette } from '../../theme/ThemeContext';
import { buildPickerOptions } from './buildPickerOptions';
import { PickerSheet } from './PickerSheet';
import type { DateTimePickerProps } from './PlatformComponents';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, valueMs, onConfirm, onCancel } = props;
  const { language } = useI18n();
  const palette = usePalette();
  const [selectedMs, setSelectedMs] = useState(valueMs);

  return (
    <PickerSheet
      mode={mode}
      onDone={() => onConfirm(applyPickerSelection(props, selectedMs))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...buildPickerOptions(props)}
        value={new Date(selectedMs)}
        display="spinner"
        // The locale also selects the hour cycle, and en-GB gives the 24-hour clock that the app shows.
        locale={mode === 'date' && language === 'el' ? 'el-CY' : 'en-GB'}
        themeVariant={palette.name === 'dark' ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedMs(date.getTime())}
        style={styles.spinner}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
