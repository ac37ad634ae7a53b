import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CatchLogLoader } from '../features/catches/CatchLogLoader';
import { CatchEditor } from '../features/catchForm/CatchEditor';
import { toCatchFormValues } from '../features/catchForm/catchFormValues';
import { SavedCatch } from '../features/catchForm/SavedCatch';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import type { Catch } from '../lib/catches/catch';
import { EMPTY_CATCH_FORM, type CatchFormValues } from '../lib/catches/catchForm';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

export function CatchFormScreen({ route }: ScreenProps<'CatchForm'>): ReactElement {
  const { catchId: initialCatchId, speciesId = '' } = route.params ?? {};
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useAppNavigation();
  const { status, catches } = useStore(useStores().catchLog);
  const [catchId, setCatchId] = useState(initialCatchId);
  const [newCatchValues, setNewCatchValues] = useState({ ...EMPTY_CATCH_FORM, speciesId });
  const [savedCatch, setSavedCatch] = useState<Catch | null>(null);

  const isEditing = catchId !== undefined;
  const original = isEditing ? catches.find(({ id }) => id === catchId) : undefined;
  const isDeleted = isEditing && status === 'ready' && !original;
  const formTitle = t(isEditing ? 'catchForm.editTitle' : 'catchForm.newTitle');

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function showSavedCatch(record: Catch, { spotId, omitsPosition, caughtAtMs }: CatchFormValues): void {
    setSavedCatch(record);
    // The next fish is usually from the same dive.
    setNewCatchValues({ ...EMPTY_CATCH_FORM, spotId, omitsPosition, caughtAtMs });
  }

  function editSavedCatch({ id }: Catch): void {
    setCatchId(id);
    setSavedCatch(null);
  }

  return (
    <Screen>
      <StackHeader title={savedCatch ? t('catchForm.savedTitle') : formTitle} />
      <CatchLogLoader>
        {savedCatch && (
          <SavedCatch
            record={savedCatch}
            onEdit={() => editSavedCatch(savedCatch)}
            onAddAnother={isEditing ? undefined : () => setSavedCatch(null)}
          />
        )}
        {!savedCatch && !isDeleted && (
          <CatchEditor
            defaultValues={original ? toCatchFormValues(original, i18n) : newCatchValues}
            original={original}
            onSaved={showSavedCatch}
          />
        )}
      </CatchLogLoader>
    </Screen>
  );
}
