import { useCallback, type ReactElement } from 'react';

import { selectZones, type MapSelection } from '../../lib/map/mapSelection';
import type { SpotPin } from '../../lib/map/spotPin';
import type { Zone } from '../../lib/zones/zone';
import { MapSheet } from './MapSheet';
import { PointSummary } from './PointSummary';
import { SpotSummary } from './SpotSummary';
import { ZoneSummary } from './ZoneSummary';

interface SelectionSheetProps {
  selection: MapSelection;
  pins: readonly SpotPin[];
  onSelect(selection: MapSelection | null): void;
}

export function SelectionSheet({ selection, pins, onSelect }: SelectionSheetProps): ReactElement | null {
  const closeSheet = useCallback(() => onSelect(null), [onSelect]);
  const selectZone = (zone: Zone): void => onSelect(selectZones([zone]));

  if (selection.kind === 'point') {
    return (
      <MapSheet onClose={closeSheet}>
        <PointSummary position={selection.position} onSelectZone={selectZone} onClose={closeSheet} />
      </MapSheet>
    );
  }

  if (selection.kind === 'zone') {
    return (
      <MapSheet onClose={closeSheet}>
        <ZoneSummary selection={selection} onSelect={onSelect} />
      </MapSheet>
    );
  }

  // The selected spot can be one that the user has since deleted.
  const pin = pins.find(({ spot }) => spot.id === selection.spotId);
  if (!pin) return null;
  return (
    <MapSheet onClose={closeSheet}>
      <SpotSummary pin={pin} onSelectZone={selectZone} />
    </MapSheet>
  );
}
