import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { findSpecies } from '../data/species/speciesCatalog';
import { DangerCard } from '../features/species/DangerCard';
import { LookAlikes } from '../features/species/LookAlikes';
import { SpeciesHeading } from '../features/species/SpeciesHeading';
import { SpeciesPlate } from '../features/species/SpeciesPlate';
import { SpeciesRules } from '../features/species/SpeciesRules';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useI18n } from '../i18n/I18nContext';
import { usePalette } from '../theme/ThemeContext';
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
  const palette = usePalette();
  const navigation = useAppNavigation();
  const headingOffsetRef = useRef(Infinity);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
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
    <Screen statusBarStyle="dark">
      <View style={{ backgroundColor: palette.plateGradient[0] }}>
        <StackHeader
          title={isHeadingHidden ? species.name[nameLanguage] : undefined}
          color={palette.onPlate}
        />
      </View>
      <ScreenScroll
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsHeadingHidden(nativeEvent.contentOffset.y > headingOffsetRef.current)
        }
      >
        <SpeciesPlate species={species} />
        <SpeciesHeading
          species={species}
          onLayout={({ nativeEvent }) => {
            headingOffsetRef.current = nativeEvent.layout.y;
          }}
        />
        {species.dangerNote && <DangerCard danger={species.dangers[0]} note={species.dangerNote[language]} />}
        <Card title={t('species.idNotes')}>
          <AppText>{species.idNotes[language]}</AppText>
        </Card>
        <Card title={t('species.habitat')}>
          <AppText>{species.habitat[language]}</AppText>
          {species.maxDepthM !== null && (
            <AppText variant="caption" isMuted>
              {t('species.maxDepth', { depth: formatDepth(species.maxDepthM) })}
            </AppText>
          )}
        </Card>
        <SpeciesRules species={species} />
        <LookAlikes species={species} />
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
