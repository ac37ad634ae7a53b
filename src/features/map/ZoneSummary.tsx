import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { ZoneSelection } from '../../lib/map/mapSelection';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ZoneDetails } from '../zones/ZoneDetails';

interface ZoneSummaryProps {
  selection: ZoneSelection;
  onSelect(selection: ZoneSelection): void;
}

export function ZoneSummary({ selection, onSelect }: ZoneSummaryProps): ReactElement {
  const { t, nameLanguage } = useI18n();
  const { zone, touchedZones } = selection;
  const zoneNumber = touchedZones.indexOf(zone) + 1;

  return (
    <>
      {touchedZones.length > 1 && (
        <Button
          isCompact
          variant="secondary"
          icon="layers-outline"
          label={t('map.nextZone', { number: zoneNumber, total: touchedZones.length })}
          onPress={() => onSelect({ ...selection, zone: touchedZones[zoneNumber % touchedZones.length] })}
          style={styles.nextZone}
        />
      )}
      <AppText variant="heading" role="heading" style={styles.title}>
        {zone.name[nameLanguage]}
      </AppText>
      <ZoneDetails zone={zone} hasTitle={false} />
    </>
  );
}

const styles = StyleSheet.create({
  nextZone: { marginTop: -SPACING.sm, marginRight: SPACING.xxl + SPACING.sm },
  title: { marginRight: SPACING.xxl },
});
