import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoastIndex } from '../../data/zones/zoneQueries';
import { useI18n } from '../../i18n/I18nContext';
import type { CoastLocation } from '../../lib/coast/coastIndex';
import { computeSeawardBearingDeg } from '../../lib/coast/seawardBearing';
import { getCompassPoint, normalizeBearingDeg } from '../../lib/geo/compass';
import type { Coordinates } from '../../lib/geo/coordinates';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { CoastSketch } from './CoastSketch';

const BEARING_STEP_DEG = 10;

interface BearingCardProps {
  position: Coordinates;
  location: CoastLocation;
  /** `null` follows the coastline. */
  correctedBearingDeg: number | null;
  onChange: (correctedBearingDeg: number | null) => void;
}

export function BearingCard({
  position,
  location,
  correctedBearingDeg,
  onChange,
}: BearingCardProps): ReactElement {
  const { t } = useI18n();
  const derivedBearingDeg = computeSeawardBearingDeg(getCoastIndex(), location);
  const bearingDeg = correctedBearingDeg ?? derivedBearingDeg;
  const direction = t(`compass.short.${getCompassPoint(bearingDeg)}`);

  return (
    <Card title={t('ownSpots.bearing.title')}>
      <CoastSketch
        position={position}
        shorePoint={location.shorePoint}
        bearingDeg={bearingDeg}
        onBearingChange={onChange}
      />
      <View style={styles.controls}>
        <IconButton
          icon="rotate-left"
          label={t('ownSpots.bearing.turnLeft')}
          onPress={() => onChange(normalizeBearingDeg(bearingDeg - BEARING_STEP_DEG))}
        />
        <AppText variant="heading" aria-live="polite" isCentered style={styles.value}>
          {t('ownSpots.bearing.value', { direction, degrees: Math.round(bearingDeg) })}
        </AppText>
        <IconButton
          icon="rotate-right"
          label={t('ownSpots.bearing.turnRight')}
          onPress={() => onChange(normalizeBearingDeg(bearingDeg + BEARING_STEP_DEG))}
        />
      </View>
      <AppText variant="caption" isMuted>
        {t('ownSpots.bearing.hint')}
      </AppText>
      {bearingDeg !== derivedBearingDeg && (
        <Button isCompact variant="text" label={t('ownSpots.bearing.reset')} onPress={() => onChange(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
