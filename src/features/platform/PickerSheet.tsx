import type { PropsWithChildren, ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import type { PickerState } from '../../lib/time/pickerSelection';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

interface PickerSheetProps extends PropsWithChildren {
  mode: PickerState['mode'];
  isIncomplete?: boolean;
  onDone(): void;
  onCancel(): void;
}

export function PickerSheet({
  mode,
  isIncomplete,
  onDone,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet title={t(`common.picker.${mode}`)} onClose={onCancel}>
      {children}
      <Button label={t('common.done')} disabled={isIncomplete} onPress={onDone} />
    </Sheet>
  );
}
