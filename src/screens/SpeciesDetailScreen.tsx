import { useRef, useState, type ReactElement } from 'react';

import { findSpecies } from '../data/species/speciesCatalog';
import { DangerCard } from '../features/species/DangerCard';
import { LookAlikes } from '../features/species/LookAlikes';
import { ProtectedLookAlikeNotice } from '../features/species/ProtectedLookAlikeNotice';
import { SpeciesHeading } from '../features/species/SpeciesHeading';
import { SpeciesPlate } from '../features/species/SpeciesPlate';
import { SpeciesRules } from '../features/species/SpeciesRules';
import { SpeciesStackHeader } from '../features/species/SpeciesStackHeader';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenScroll } from '../ui/ScreenScroll';
import { StackHeader } from '../ui/StackHeader';
import type { ScreenProps } from './ScreenProps';

const SCROLL_THROTTLE_MS = 16;

export function SpeciesDetailScreen({ route }: ScreenProps<'SpeciesDetail'>): ReactElement {
  const { t, language, nameLanguage, formatDepth } = useI18n();
  const navigation = useAppNavigation();
  const headingOffsetRef = useRef(Infinity);
  const [isPlateVisible, setIsPlateVisible] = useState(true);
  const species = findSpecies(route.params.speciesId);

  if (!species) {
    return (
      <Screen>
        <StackHeader />
        <EmptyState icon="fish-off" title={t('species.noResults.title')} />
      </Screen>
    );
  }

  return (
    <Screen statusBarStyle={isPlateVisible ? 'dark' : undefined}>
      <SpeciesStackHeader name={species.name[nameLanguage]} isPlateVisible={isPlateVisible} />
      <ScreenScroll
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsPlateVisible(nativeEvent.contentOffset.y < headingOffsetRef.current)
        }
      >
        <SpeciesPlate species={species} />
        <SpeciesHeading
          species={species}
          onLayout={({ nativeEvent }) => {
            headingOffsetRef.current = nativeEvent.layout.y;
          }}
        />
        <ProtectedLookAlikeNotice species={species} />
        {species.dangerNote && <DangerCard danger={species.dangers[0]} note={species.dangerNote[language]} />}
        <Card title={t('species.idNotes')}>
          <AppText>{species.idNotes[language]}</AppText>
        </Card>
        <SpeciesRules species={species} />
        <LookAlikes species={species} />
        <Card title={t('species.habitat')}>
          <AppText>{species.habitat[language]}</AppText>
          {species.maxDepthM !== null && (
            <AppText variant="caption" isMuted>
              {t('species.maxDepth', { depth: formatDepth(species.maxDepthM) })}
            </AppText>
          )}
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('species.logCatch')}
          variant={species.isProtected ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CatchForm', { speciesId: species.id })}
        />
      </ScreenFooter>
    </Screen>
  );
}
