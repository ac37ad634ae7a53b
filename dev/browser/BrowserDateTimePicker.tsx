import { useState, type ReactElement } from 'react';

import { PickerSheet } from '../../src/features/platform/PickerSheet';
import type { DateTimePickerProps } from '../../src/features/platform/PlatformComponents';
import { useI18n } from '../../src/i18n/I18nContext';
import { formatClockTime, getDayKey } from '../../src/lib/time/cyprusTime';
import { applyPickerSelection } from '../../src/lib/time/pickerSelection';
import { usePalette } from '../../src/theme/ThemeContext';
import { FONT_FAMILIES } from '../../src/theme/typography';
import { parseInputValue } from './cyprusInputValue';

/** The iOS picker's sheet, with the browser's date or time input in place of the spinner. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, valueMs, onConfirm, onCancel } = props;
  const { t } = useI18n();
  const palette = usePalette();
  const [draft, setDraft] = useState({ date: getDayKey(valueMs), time: formatClockTime(valueMs) });

  function formatLimit(limitMs: number | undefined): string | undefined {
    return mode === 'date' && limitMs !== undefined ? getDayKey(limitMs) : undefined;
  }

  function confirmDraft(): void {
    onConfirm(applyPickerSelection(props, parseInputValue(`${draft.date}T${draft.time}`)));
  }

  return (
    <PickerSheet mode={mode} isIncomplete={draft[mode] === ''} onDone={confirmDraft} onCancel={onCancel}>
      <input
        className="picker-input"
        type={mode}
        aria-label={t(`common.picker.${mode}`)}
        min={formatLimit(props.minimumMs)}
        max={formatLimit(props.maximumMs)}
        value={draft[mode]}
        onChange={(event) => setDraft({ ...draft, [mode]: event.target.value })}
        style={{
          color: palette.text,
          colorScheme: palette.name === 'dark' ? 'dark' : 'light',
          fontFamily: FONT_FAMILIES.semibold,
        }}
      />
    </PickerSheet>
  );
}
