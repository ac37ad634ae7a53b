import { WAVE_BAND } from '../../data/waveBand';
import type { ForecastHour } from '../../lib/conditions/forecastHour';
import type { Spot } from '../../lib/spots/spot';
import { UNKNOWN_WAVE_COLOR, WAVE_COLOR_STOPS } from '../../theme/mapPalettes';
import { LAND_LAYER_ID } from '../buildMapStyle';
import { buildLookup, toVisibility, type Expression } from '../expressions';
import type { MapOverlay } from '../MapCanvasProps';

const WAVE_OVERLAY_ID = 'waves';
const UNKNOWN_HEIGHT_M = -1;

interface WaveSample {
  spot: Pick<Spot, 'id'>;
  hour: Pick<ForecastHour, 'waveHeightM'>;
}

function buildWaveColor(samples: readonly WaveSample[]): Expression<'interpolate'> {
  const heightsM = samples.map(({ spot, hour }) => [spot.id, hour.waveHeightM ?? UNKNOWN_HEIGHT_M] as const);
  return [
    'interpolate',
    ['linear'],
    buildLookup('spotId', heightsM, UNKNOWN_HEIGHT_M),
    UNKNOWN_HEIGHT_M,
    UNKNOWN_WAVE_COLOR,
    ...WAVE_COLOR_STOPS.flatMap(({ heightM, color }) => [heightM, color]),
  ];
}

/** The geometry is constant. An hour changes only the colour expression, and nothing while the band is hidden. */
export function buildWaveOverlay(samples: readonly WaveSample[], isVisible: boolean): MapOverlay {
  return {
    id: WAVE_OVERLAY_ID,
    beforeLayerId: LAND_LAYER_ID,
    data: WAVE_BAND,
    layers: [
      {
        id: 'wave-band',
        type: 'fill',
        source: WAVE_OVERLAY_ID,
        layout: { visibility: toVisibility(isVisible) },
        paint: {
          'fill-color': isVisible ? buildWaveColor(samples) : UNKNOWN_WAVE_COLOR,
          // Close up the band fills the view, so depths and zones must show through it.
          'fill-opacity': ['interpolate', ['linear'], ['zoom'], 9, 0.85, 12, 0.45],
          // Antialiasing would draw a seam between neighbouring cells.
          'fill-antialias': false,
        },
      },
    ],
  };
}
