import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useShowToast';
import { useI18n } from '../../i18n/I18nContext';
import type { MapLoadFailure } from '../../map/MapCanvasProps';
import type { MapAssetUrls } from '../../services/MapAssets';

interface MapAssetState {
  /** `null` while the files are being prepared. */
  urls: MapAssetUrls | null;
  reportFailure(failure: MapLoadFailure): void;
}

/** A style failure does not name its cause, so it drops both assets. */
function dropFailedAssets(urls: MapAssetUrls, failure: MapLoadFailure): MapAssetUrls {
  return {
    packUrl: failure === 'glyphs' ? urls.packUrl : null,
    glyphsUrl: failure === 'pack' ? urls.glyphsUrl : null,
  };
}

/** The map files that work. Shows one toast if any does not. */
export function useMapAssets(): MapAssetState {
  const { t } = useI18n();
  const { mapAssets } = useServices();
  const showToast = useShowToast();
  const [urls, setUrls] = useState<MapAssetUrls | null>(null);
  const isFallback = urls !== null && (urls.packUrl === null || urls.glyphsUrl === null);
  const announceFallback = useEffectEvent(() => showToast({ kind: 'error', message: t('map.fallback') }));

  useEffect(() => {
    void mapAssets.prepareUrls().then(setUrls);
  }, [mapAssets]);

  useEffect(() => {
    if (isFallback) announceFallback();
  }, [isFallback]);

  const reportFailure = useCallback(
    (failure: MapLoadFailure) => setUrls((current) => current && dropFailedAssets(current, failure)),
    [],
  );
  return { urls, reportFailure };
}
