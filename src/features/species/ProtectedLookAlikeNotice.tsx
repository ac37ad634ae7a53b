import type { ReactElement } from 'react';

import { listLookAlikes } from '../../data/species/speciesCatalog';
import { useI18n } from '../../i18n/I18nContext';
import type { Species } from '../../lib/species/species';
import { Notice } from '../../ui/Notice';

export function ProtectedLookAlikeNotice({ species }: { species: Species }): ReactElement | null {
  const { t, language, nameLanguage } = useI18n();
  const lookAlike = listLookAlikes(species).find(({ isProtected }) => isProtected);
  if (species.isProtected || !lookAlike?.distinguishingMarks) return null;

  return (
    <Notice
      tone="fair"
      title={t('species.protectedLookAlike')}
      body={`${lookAlike.name[nameLanguage]}: ${lookAlike.distinguishingMarks[language]}`}
    />
  );
}
