import type { ReactElement } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { getZoneStatus, type Zone } from '../../lib/zones/zone';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { ZONE_STATUS_APPEARANCE } from '../zones/zoneAppearance';

interface ZoneListProps {
  zones: readonly Zone[];
  timeMs: number;
  onSelectZone(zone: Zone): void;
}

export function ZoneList({ zones, timeMs, onSelectZone }: ZoneListProps): ReactElement {
  const { t, nameLanguage } = useI18n();
  return (
    <ListCard>
      {zones.map((zone) => {
        const status = getZoneStatus(zone, timeMs);
        return (
          <ListRow
            key={zone.id}
            title={t(`zones.status.${status}`)}
            subtitle={zone.name[nameLanguage]}
            onPress={() => onSelectZone(zone)}
            {...ZONE_STATUS_APPEARANCE[status]}
          />
        );
      })}
    </ListCard>
  );
}
