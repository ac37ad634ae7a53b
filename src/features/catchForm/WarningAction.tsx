import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { useI18n } from '../../i18n/I18nContext';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import type { CatchWarning } from '../../lib/catches/catchWarnings';
import { Button } from '../../ui/Button';

interface WarningActionProps {
  warning: CatchWarning;
  onSetTime: () => void;
}

/** The correction for a warning that comes from where or when the catch is logged. */
export function WarningAction({ warning, onSetTime }: WarningActionProps): ReactElement | null {
  const { t } = useI18n();
  const { setValue } = useFormContext<CatchFormValues>();

  switch (warning) {
    case 'time_unconfirmed':
    case 'outside_hours':
      return (
        <Button
          isCompact
          variant="secondary"
          icon="clock-outline"
          label={t('catchForm.setTime')}
          onPress={onSetTime}
        />
      );
    case 'closed_zone':
      return (
        <Button
          isCompact
          variant="secondary"
          icon="map-marker-off-outline"
          label={t('catchForm.caughtElsewhere')}
          onPress={() => setValue('omitsPosition', true, { shouldDirty: true })}
        />
      );
    default:
      return null;
  }
}
