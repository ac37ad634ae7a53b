import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useStores';
import { useI18n } from '../../i18n/I18nContext';
import { Notice } from '../../ui/Notice';
import { LocationAccessButton } from './LocationAccessButton';

/** Says why precise location is missing and offers to enable it. Hidden once it is granted. */
export function LocationAccessNotice({ title }: { title: string }): ReactElement | null {
  const { t } = useI18n();
  const access = useStore(useStores().location, (state) => state.access);
  if (access === null || access === 'precise') return null;

  return (
    <Notice tone="fair" icon="crosshairs-off" title={title} body={t(`gps.accessHint.${access}`)}>
      <LocationAccessButton />
    </Notice>
  );
}
