import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSpots } from '../../hooks/useSpots';
import { useI18n } from '../../i18n/I18nContext';
import { NEAREST_SPOT_ID } from '../../lib/catches/catchForm';
import { createSearchIndex, searchItems } from '../../lib/text/searchText';
import { usePalette } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../../ui/EmptyState';
import { Icon, type IconName } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { ScreenScroll } from '../../ui/ScreenScroll';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';

interface SpotPickerProps {
  selectedSpotId: string | null;
  nearestDescription: string;
  onSelect: (spotId: string | null) => void;
  onClose: () => void;
}

export function SpotPicker({
  selectedSpotId,
  nearestDescription,
  onSelect,
  onClose,
}: SpotPickerProps): ReactElement {
  const { t, nameLanguage } = useI18n();
  const palette = usePalette();
  const spots = useSpots();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(() => {
    const ownFirst = [...spots.filter((spot) => spot.isOwn), ...spots.filter((spot) => !spot.isOwn)];
    return createSearchIndex(ownFirst, ({ name, region }) => [
      name.en,
      name.el,
      t(`conditions.filter.${region}`),
    ]);
  }, [spots, t]);
  const matches = searchItems(searchIndex, query);

  function renderOption(
    spotId: string | null,
    title: string,
    subtitle?: string,
    icon?: IconName,
  ): ReactElement {
    const checkMark = spotId === selectedSpotId && <Icon name="check" color={palette.accent.text} />;
    return (
      <ListRow
        key={spotId}
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={checkMark}
        onPress={() => onSelect(spotId)}
      />
    );
  }

  return (
    <Sheet isFullHeight title={t('catchForm.spot')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField placeholder={t('catchForm.searchSpots')} value={query} onChangeText={setQuery} />
      </View>
      <ScreenScroll>
        {query.trim() === '' && (
          <ListCard>
            {renderOption(NEAREST_SPOT_ID, t('catchForm.nearestSpot'), nearestDescription, 'crosshairs-gps')}
            {renderOption(null, t('catchForm.noSpot'), undefined, 'map-marker-off-outline')}
          </ListCard>
        )}
        {matches.length === 0 ? (
          <EmptyState icon="map-search-outline" title={t('catchForm.noSpotResults')} />
        ) : (
          <ListCard>
            {matches.map(({ id, name, region, isOwn }) =>
              renderOption(
                id,
                name[nameLanguage],
                t(isOwn ? 'catchForm.ownSpot' : `conditions.filter.${region}`),
              ),
            )}
          </ListCard>
        )}
      </ScreenScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
