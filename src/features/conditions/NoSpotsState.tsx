import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

interface NoSpotsStateProps {
  cause: 'noFavourites' | 'noMatches';
  onShowAll: () => void;
}

export function NoSpotsState({ cause, onShowAll }: NoSpotsStateProps): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      icon={cause === 'noFavourites' ? 'star-outline' : 'map-search-outline'}
      title={t(`conditions.${cause}.title`)}
      body={t(`conditions.${cause}.body`)}
    >
      <Button isCompact variant="secondary" label={t('conditions.showAllSpots')} onPress={onShowAll} />
    </EmptyState>
  );
}
