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

export function SelectionSheet({ selection, pins, onSelect }: SelectionSheetProps): ReactElement {
  const closeSheet = useCallback(() => onSelect(null), [onSelect]);
  const selectZone = (zone: Zone): void => onSelect(selectZones([zone]));
  const pin = selection.kind === 'spot' && pins.find(({ spot }) => spot.id === selection.spotId);

  return (
    <MapSheet onClose={closeSheet}>
      {pin && <SpotSummary pin={pin} onSelectZone={selectZone} />}
      {selection.kind === 'zone' && <ZoneSummary selection={selection} onSelect={onSelect} />}
      {selection.kind === 'point' && (
        <PointSummary position={selection.position} onSelectZone={selectZone} onClose={closeSheet} />
      )}
    </MapSheet>
  );
}
