import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { useI18n } from '../../i18n/I18nContext';
import type { MessageKey } from '../../i18n/translate';
import { CONTOUR_DEPTHS_M } from '../../lib/seabed/shelfProfile';
import { ZONE_TYPES } from '../../lib/zones/zone';
import { MAP_IMAGES } from '../../map/mapImages';
import { ZONE_DASH_PATTERNS, ZONE_OUTLINES } from '../../map/overlays/zoneOverlay';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { SectionTitle } from '../../ui/SectionTitle';
import { Sheet } from '../../ui/Sheet';
import { ColorScale } from './ColorScale';
import { useMapPalette } from './useMapPalette';
import { WaveScale } from './WaveScale';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const SYMBOL_SIZE = 32;
const LINE_WIDTH = 2.5;

const IMAGE_ENTRIES: readonly [image: keyof typeof MAP_IMAGES, label: MessageKey][] = [
  ['good', 'map.legend.pin.good'],
  ['fair', 'map.legend.pin.fair'],
  ['poor', 'map.legend.pin.poor'],
  ['fair-hazard', 'map.legend.pin.hazard'],
  ['night', 'conditions.verdict.outside_legal_hours'],
  ['closed', 'map.legend.pin.closed'],
  ['unknown', 'map.legend.pin.unknown'],
  ['wind-arrow', 'map.legend.wind'],
];

function LegendRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden>{children}</View>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function LegendSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, formatDepth } = useI18n();
  const palette = useMapPalette();
  const openWebPage = useOpenWebPage();
  const depthStops = [0, ...CONTOUR_DEPTHS_M].map((depthM, index) => ({
    color: palette.depthBands[index],
    label: depthM === 0 ? '0' : formatDepth(depthM),
  }));

  return (
    <Sheet title={t('map.legend.title')} onClose={onClose}>
      <SectionTitle>{t('map.legend.depths')}</SectionTitle>
      <Card style={styles.card}>
        <ColorScale title={t('map.legend.depths')} stops={depthStops} />
        <AppText variant="caption">{t('map.legend.depthCaveat')}</AppText>
      </Card>
      <SectionTitle>{t('map.legend.zones')}</SectionTitle>
      <Card style={styles.card}>
        {ZONE_TYPES.map((type) => (
          <LegendRow key={type} label={t(`zones.type.${type}`)}>
            <View
              style={[
                styles.swatch,
                { borderColor: palette.zones[type], backgroundColor: `${palette.zones[type]}47` },
              ]}
            />
          </LegendRow>
        ))}
        <Divider />
        {ZONE_OUTLINES.map((outline) => (
          <LegendRow key={outline} label={t(`map.legend.outline.${outline}`)}>
            <Svg width={SYMBOL_SIZE} height={LINE_WIDTH} viewBox={`0 -0.5 ${SYMBOL_SIZE / LINE_WIDTH} 1`}>
              <Line x2={SYMBOL_SIZE} stroke={palette.label} strokeDasharray={ZONE_DASH_PATTERNS[outline]} />
            </Svg>
          </LegendRow>
        ))}
      </Card>
      <SectionTitle>{t('map.legend.pins')}</SectionTitle>
      <Card style={styles.card}>
        {IMAGE_ENTRIES.map(([image, label]) => (
          <LegendRow key={image} label={t(label)}>
            <Image source={MAP_IMAGES[image]} style={styles.image} />
          </LegendRow>
        ))}
      </Card>
      <SectionTitle>{t('map.legend.waveHeight')}</SectionTitle>
      <Card style={styles.card}>
        <WaveScale />
        <AppText variant="caption">{t('map.legend.waveCaveat')}</AppText>
      </Card>
      <Button
        isCompact
        variant="text"
        label={t('map.legend.mapCredit')}
        onPress={() => openWebPage(OPENSTREETMAP_COPYRIGHT_URL)}
      />
      <AppText variant="caption" isMuted isCentered>
        {t('map.legend.dataCredit')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  swatch: { width: SYMBOL_SIZE, height: 20, borderRadius: 5, borderWidth: 2 },
  image: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
});
