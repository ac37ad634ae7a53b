import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OwnSpotRow } from '../features/ownSpots/OwnSpotRow';
import { PrivacyNote } from '../features/ownSpots/PrivacyNote';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSpots } from '../hooks/useSpots';
import { useStores } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { MAX_OWN_SPOT_COUNT } from '../lib/spots/ownSpot';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { SectionTitle } from '../ui/SectionTitle';
import { SkeletonList } from '../ui/SkeletonList';
import { StackHeader } from '../ui/StackHeader';

function OwnSpotList(): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { isLoaded, readFailure, load } = useStore(useStores().ownSpots);
  const spots = useSpots()
    .filter(({ isOwn }) => isOwn)
    .sort((first, second) => first.name[nameLanguage].localeCompare(second.name[nameLanguage]));

  if (!isLoaded) return <SkeletonList rowCount={3} />;
  if (readFailure) {
    return (
      <Notice tone="fair" title={t('ownSpots.readFailed.title')} body={t('ownSpots.readFailed.body')}>
        <Button isCompact label={t('common.retry')} onPress={() => load()} />
      </Notice>
    );
  }
  if (spots.length === 0) {
    return (
      <EmptyState
        icon="map-marker-plus-outline"
        title={t('ownSpots.empty.title')}
        body={t('ownSpots.empty.body')}
      />
    );
  }
  return (
    <>
      <SectionTitle>
        {t('ownSpots.count', { spotCount: spots.length, maxCount: MAX_OWN_SPOT_COUNT })}
      </SectionTitle>
      <ListCard>
        {spots.map((spot) => (
          <OwnSpotRow key={spot.id} spot={spot} />
        ))}
      </ListCard>
    </>
  );
}

export function OwnSpotsScreen(): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <StackHeader title={t('ownSpots.title')} />
      <ScreenScroll>
        <OwnSpotList />
        <PrivacyNote />
      </ScreenScroll>
      <ScreenFooter>
        <Button icon="plus" label={t('ownSpots.add')} onPress={() => navigation.navigate('OwnSpotForm')} />
      </ScreenFooter>
    </Screen>
  );
}
