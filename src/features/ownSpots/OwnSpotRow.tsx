import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSpotRestriction } from '../../data/zones/zoneQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { formatDecimalDegrees } from '../../lib/geo/formatCoordinates';
import type { Spot } from '../../lib/spots/spot';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { ZONE_STATUS_APPEARANCE } from '../zones/zoneAppearance';

export function OwnSpotRow({ spot }: { spot: Spot }): ReactElement {
  const { t, nameLanguage } = useI18n();
  const navigation = useAppNavigation();
  const restriction = getSpotRestriction(spot, useNowMs());
  const name = spot.name[nameLanguage];
  const position = formatDecimalDegrees(spot);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={name}
          subtitle={restriction === 'none' ? position : `${position}\n${t(`conditions.zone.${restriction}`)}`}
          icon="map-marker-outline"
          {...(restriction !== 'none' &&
            ZONE_STATUS_APPEARANCE[restriction === 'closed' ? 'closed' : 'caution'])}
          trailing={false}
          onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
        />
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('ownSpots.editNamed', { name })}
        onPress={() => navigation.navigate('OwnSpotForm', { spotId: spot.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  summary: { flex: 1 },
});
