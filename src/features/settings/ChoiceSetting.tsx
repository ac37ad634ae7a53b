import type { ReactElement } from 'react';

import { useChangeSettings } from '../../hooks/useChangeSettings';
import { useSetting } from '../../hooks/useSetting';
import { settingsSchema, type Settings } from '../../lib/settings/settings';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';

type ChoiceName = 'units' | 'windUnit' | 'language' | 'nameLanguage' | 'theme';

interface ChoiceSettingProps<Name extends ChoiceName> {
  name: Name;
  label: string;
  hint?: string;
  getOptionLabel: (value: Settings[Name]) => string;
}

/** Offers every value that the settings schema allows for `name`. */
export function ChoiceSetting<Name extends ChoiceName>({
  name,
  label,
  hint,
  getOptionLabel,
}: ChoiceSettingProps<Name>): ReactElement {
  const changeSettings = useChangeSettings();
  const selectedValue = useSetting(name);
  const values = settingsSchema.shape[name].options as Settings[Name][];
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: getOptionLabel(value) }))}
        value={selectedValue}
        onChange={(value) => changeSettings({ [name]: value })}
      />
    </Field>
  );
}
