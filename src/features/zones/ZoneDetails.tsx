import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from '../../hooks/useNowMs';
import { useI18n } from '../../i18n/I18nContext';
import { getZoneStatus, type Zone } from '../../lib/zones/zone';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { BadgeRow } from '../../ui/BadgeRow';
import { Divider } from '../../ui/Divider';
import { ZONE_STATUS_APPEARANCE, ZONE_TYPE_ICONS } from './zoneAppearance';

interface ZoneDetailsProps {
  zone: Zone;
  /** False where the surrounding sheet shows the name. */
  hasTitle?: boolean;
}

function AttributeRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.attribute}>
      <AppText variant="caption" isMuted style={styles.attributeLabel}>
        {label}
      </AppText>
      <AppText variant="caption" face="semibold" style={styles.attributeValue}>
        {value}
      </AppText>
    </View>
  );
}

export function ZoneDetails({ zone, hasTitle = true }: ZoneDetailsProps): ReactElement {
  const { t, language, nameLanguage, formatDistance, formatSeason } = useI18n();
  const status = getZoneStatus(zone, useNowMs());

  return (
    <View style={styles.details}>
      {hasTitle && (
        <AppText variant="heading" role="heading">
          {zone.name[nameLanguage]}
        </AppText>
      )}
      <BadgeRow>
        <Badge isSolid label={t(`zones.status.${status}`)} {...ZONE_STATUS_APPEARANCE[status]} />
        <Badge label={t(`zones.type.${zone.type}`)} icon={ZONE_TYPE_ICONS[zone.type]} />
      </BadgeRow>
      <AppText>{zone.ruleText[language]}</AppText>
      <Divider />
      <AttributeRow
        label={t('zones.season')}
        value={zone.season ? formatSeason(zone.season) : t('zones.allYear')}
      />
      {zone.decree && <AttributeRow label={t('zones.legalBasis')} value={t('zones.decree', zone.decree)} />}
      <AttributeRow
        label={t('zones.outline')}
        value={t(`zones.outlineQuality.${zone.outlineQuality}`, {
          distance: formatDistance(zone.uncertaintyM),
        })}
      />
      <AttributeRow label={t('zones.source')} value={zone.source[language]} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md },
  attribute: { flexDirection: 'row', gap: SPACING.md },
  attributeLabel: { flex: 1 },
  attributeValue: { flex: 2 },
});
