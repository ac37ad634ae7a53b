import { useRef, useState, type ReactElement } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useI18n } from '../../i18n/I18nContext';
import type { Catch } from '../../lib/catches/catch';
import type { CatchFormValues } from '../../lib/catches/catchForm';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Notice } from '../../ui/Notice';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { useDeleteCatch } from '../catches/useDeleteCatch';
import { DraftFindings } from './DraftFindings';
import { FishFields } from './FishFields';
import { NoteField } from './NoteField';
import { SpotField } from './SpotField';
import { TimeFields, type PickerMode } from './TimeFields';
import { useCatchForm } from './useCatchForm';

interface CatchEditorProps {
  defaultValues: CatchFormValues;
  original: Catch | undefined;
  onSaved: (record: Catch, values: CatchFormValues) => void;
}

export function CatchEditor({ defaultValues, original, onSaved }: CatchEditorProps): ReactElement {
  const { t } = useI18n();
  const { haptics } = useServices();
  const { form, buildDraft, saveCatch } = useCatchForm(defaultValues, original);
  const deleteCatch = useDeleteCatch();
  const draft = buildDraft(null);
  const { isDirty, isSubmitting, errors } = form.formState;
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [pickerMode, setPickerMode] = useState<PickerMode>(null);
  const scroll = useRef<ScrollView>(null);

  async function saveValues(values: CatchFormValues): Promise<void> {
    try {
      onSaved(await saveCatch(values), values);
    } catch {
      haptics.play('error');
      form.setError('root', { type: 'write_failed' });
    }
  }

  function openTimePicker(): void {
    Keyboard.dismiss();
    setPickerMode('time');
  }

  function revealErrors({ speciesId, lengthText, weightText }: FieldErrors<CatchFormValues>): void {
    haptics.play('error');
    if (speciesId || lengthText || weightText) scroll.current?.scrollTo({ y: 0 });
    else scroll.current?.scrollToEnd();
  }

  return (
    <FormProvider {...form}>
      {/* The keyboard shrinks the scroll view, which would hide the note at its end. */}
      <ScreenScroll ref={scroll} onLayout={() => isNoteFocused && scroll.current?.scrollToEnd()}>
        <FishFields draft={draft} />
        {draft.speciesId !== '' && <DraftFindings buildDraft={buildDraft} onSetTime={openTimePicker} />}
        <SpotField chosenLocation={draft} />
        <TimeFields pickerMode={pickerMode} onPickerModeChange={setPickerMode} />
        <NoteField onFocusChange={setIsNoteFocused} />
        {original && (
          <Button
            isCompact
            variant="text"
            icon="trash-can-outline"
            label={t('catchForm.delete')}
            onPress={() => deleteCatch(original)}
          />
        )}
      </ScreenScroll>
      <ScreenFooter>
        {errors.root && <Notice tone="poor" title={t('common.saveFailed')} />}
        <Button
          label={t('catchForm.save')}
          isBusy={isSubmitting}
          onPress={() => form.handleSubmit(saveValues, revealErrors)()}
        />
      </ScreenFooter>
      <DiscardGuard
        isActive={isDirty}
        title={t('catchForm.discard.title')}
        body={t('catchForm.discard.body')}
        confirmLabel={t('catchForm.discard.confirm')}
        cancelLabel={t('catchForm.discard.cancel')}
      />
    </FormProvider>
  );
}
