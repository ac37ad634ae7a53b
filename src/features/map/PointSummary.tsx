import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getZoneIndex } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import type { Coordinates } from '../../lib/geo/coordinates';
import { formatDecimalDegrees } from '../../lib/geo/formatCoordinates';
import type { Zone } from '../../lib/zones/zone';
import { findContainingZones } from '../../lib/zones/zoneIndex';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ZoneList } from './ZoneList';

interface PointSummaryProps {
  position: Coordinates;
  onSelectZone(zone: Zone): void;
  onClose(): void;
}

export function PointSummary({ position, onSelectZone, onClose }: PointSummaryProps): ReactElement {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const zones = findContainingZones(getZoneIndex(), position);

  function openSpotForm(): void {
    onClose();
    navigation.navigate('OwnSpotForm', { position });
  }

  return (
    <>
      <View style={styles.header}>
        <AppText variant="overline" role="heading" isMuted>
          {t('map.point.title')}
        </AppText>
        <AppText variant="heading" selectable>
          {formatDecimalDegrees(position)}
        </AppText>
        <AppText variant="caption" isMuted>
          {t('map.point.hint')}
        </AppText>
      </View>
      {zones.length > 0 && <ZoneList zones={zones} timeMs={nowMs} onSelectZone={onSelectZone} />}
      <Button label={t('map.point.save')} icon="map-marker-plus-outline" onPress={openSpotForm} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 2, paddingRight: SPACING.xxl } });
