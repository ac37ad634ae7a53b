import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGpsCheck } from '../../i18n/describeGpsCheck';
import { useI18n } from '../../i18n/I18nContext';
import type { GpsCheck } from '../../lib/zones/gpsCheck';
import type { Zone } from '../../lib/zones/zone';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Touchable } from '../../ui/Touchable';
import { ZoneDetails } from './ZoneDetails';

/** The message never scrolls, so at full text scale it would leave no room for the screen below it. */
const MAX_TEXT_SCALE = 1.4;

const STATE_ICONS: Record<GpsCheck['state'], IconName> = {
  no_access: 'crosshairs-off',
  no_fix: 'crosshairs',
  uncertain: 'crosshairs-question',
  outside_waters: 'earth',
  inside_zone: 'alert-octagon',
  outside_hours: 'weather-night',
  near_zone: 'alert-outline',
  inland: 'image-filter-hdr',
  caution_zone: 'alert-outline',
  no_zone_data: 'help-circle-outline',
  near_beach: 'swim',
  legal: 'check-circle',
};

/** The icon, headline and detail of a check. If the check names a zone, a tap shows that zone's rule. */
export function GpsCheckMessage({ check, color }: { check: GpsCheck; color: string }): ReactElement {
  const localizer = useI18n();
  const { t } = localizer;
  const [selectedZone, setSelectedZone] = useState<Zone | null>(null);
  const { headline, detail = '' } = describeGpsCheck(check, localizer);
  const label = `${t('gps.label')}: ${headline}. ${detail}`;

  const content = (
    <>
      <Icon name={STATE_ICONS[check.state]} color={color} />
      <View style={styles.text}>
        <AppText variant="label" aria-live="polite" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {headline}
        </AppText>
        {detail !== '' && (
          <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <>
      {'zone' in check ? (
        <Touchable
          aria-label={label}
          accessibilityHint={t('gps.showZone')}
          onPress={() => setSelectedZone(check.zone)}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      {selectedZone && (
        <Sheet title={selectedZone.name[localizer.nameLanguage]} onClose={() => setSelectedZone(null)}>
          <ZoneDetails zone={selectedZone} hasTitle={false} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
