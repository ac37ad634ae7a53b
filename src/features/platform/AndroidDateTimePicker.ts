import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { applyPickerSelection } from '../../lib/time/pickerSelection';
import { buildPickerOptions } from './buildPickerOptions';
import type { DateTimePickerProps } from './PlatformComponents';

/** The system dialog. It opens once per mount, because opening it again would reset the user's selection. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, valueMs, onConfirm, onCancel } = props;
  const { t } = useI18n();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      value: new Date(valueMs),
      is24Hour: true,
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(applyPickerSelection(props, date.getTime())),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
