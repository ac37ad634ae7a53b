import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { createFormResolver } from '../../hooks/createFormResolver';
import { useNowMs } from '../../hooks/useNowMs';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import {
  getUsualExpiryDate,
  licenceFormSchema,
  MAX_LICENCE_NUMBER_LENGTH,
  type Licence,
  type LicenceFormValues,
} from '../../lib/catches/licence';
import { getDayKey } from '../../lib/time/cyprusTime';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ColumnRow } from '../../ui/ColumnRow';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Notice } from '../../ui/Notice';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { usePlatformComponents } from '../platform/PlatformComponents';

export function LicenceForm({ licence, onClose }: { licence: Licence; onClose: () => void }): ReactElement {
  const { t, formatFullDate } = useI18n();
  const { clock } = useServices();
  const { DateTimePicker } = usePlatformComponents();
  const store = useStores().licence;
  const nowMs = useNowMs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm<LicenceFormValues>({
    defaultValues: { number: licence.number, expiresOn: licence.expiresOn },
    resolver: createFormResolver(licenceFormSchema),
  });
  const { value: number, onChange: setNumber } = useController({ control, name: 'number' }).field;
  const { value: expiresOn, onChange: setExpiresOn } = useController({ control, name: 'expiresOn' }).field;

  async function saveLicence(values: LicenceFormValues): Promise<void> {
    try {
      await store.getState().update(({ updatedAtMs }) => ({
        ...values,
        updatedAtMs: Math.max(clock.getNowMs(), updatedAtMs + 1),
      }));
      onClose();
    } catch {
      setError('root', { type: 'write_failed' });
    }
  }

  return (
    <Card title={t('inspection.licence.title')}>
      <TextField
        label={t('inspection.licence.number')}
        hint={t('inspection.licence.privacy')}
        value={number}
        onChangeText={setNumber}
        maxLength={MAX_LICENCE_NUMBER_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        label={t('inspection.licence.expiry')}
        value={expiresOn === null ? t('inspection.licence.noExpiry') : formatFullDate(Date.parse(expiresOn))}
        leading="calendar-blank-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {expiresOn !== null && (
        <Button
          isCompact
          variant="text"
          label={t('inspection.licence.clearExpiry')}
          onPress={() => setExpiresOn(null)}
        />
      )}
      {formState.errors.root && <Notice tone="poor" title={t('common.saveFailed')} />}
      <ColumnRow>
        <Button isCompact variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          isCompact
          label={t('common.save')}
          disabled={formState.isSubmitting}
          onPress={() => handleSubmit(saveLicence)()}
        />
      </ColumnRow>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          valueMs={Date.parse(expiresOn ?? getUsualExpiryDate(nowMs))}
          onConfirm={(timeMs) => {
            setIsPickerOpen(false);
            setExpiresOn(getDayKey(timeMs));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
      <DiscardGuard
        isActive={formState.isDirty}
        title={t('catchForm.discard.title')}
        body={t('catchForm.discard.body')}
        confirmLabel={t('catchForm.discard.confirm')}
        cancelLabel={t('catchForm.discard.cancel')}
      />
    </Card>
  );
}
