import 'maplibre-gl/dist/maplibre-gl.css';

import { LngLat, Map as GlMap, setWorkerUrl, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';

import { constrainCamera } from '../../../src/lib/map/camera';
import { CAMERA_TRANSITION_MS, type MapCanvasProps, type MapOverlay } from '../../../src/map/MapCanvasProps';
import { MAP_IMAGES } from '../../../src/map/mapImages';
import { PACK_SOURCE_ID } from '../../../src/map/packLayers';
import { createPressTarget, PRESS_TOLERANCE } from '../../../src/map/pressTarget';
import { addPressListeners } from './addPressListeners';
import { applyOverlay } from './applyOverlay';
import { fetchAsset } from './createBrowserMapAssets';

declare global {
  interface Window {
    /** How the browser tests query what the map has drawn. Set once the overlays are added. */
    previewMap?: GlMap;
  }
}

setWorkerUrl('/maplibre-gl-worker.mjs');

function loadImages(): Promise<[name: string, image: ImageBitmap][]> {
  return Promise.all(
    Object.entries(MAP_IMAGES).map(async ([name, assetId]) => [
      name,
      await createImageBitmap(await fetchAsset(assetId)),
    ]),
  );
}

/** Stands in for `NativeMapCanvas`, with the same style and overlays. */
export function BrowserMapCanvas({ ref, overlays, label, ...props }: MapCanvasProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<GlMap>(null);
  const appliedOverlaysRef = useRef<readonly MapOverlay[]>([]);
  const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);
  const reportCamera = useEffectEvent(props.onCameraChange);
  const reportLongPress = useEffectEvent(props.onLongPress);
  const reportFailure = useEffectEvent(props.onLoadFailure);

  const reportPress = useEffectEvent(({ target: map, point: { x, y }, lngLat }: MapMouseEvent) => {
    const position = { lat: lngLat.lat, lon: lngLat.lng };
    const hits = map
      .queryRenderedFeatures([
        [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
        [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
      ])
      .filter(({ source }) => overlays.some(({ id, isPressable }) => id === source && isPressable));
    const topHits = hits.filter(({ source }) => source === hits[0].source);
    props.onPress(position, hits.length > 0 ? createPressTarget(hits[0].source, topHits, position) : null);
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const { lat, lon, zoom } = props.getInitialCamera();
    return new GlMap({
      container,
      style: props.mapStyle as StyleSpecification,
      center: [lon, lat],
      zoom,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      locale: { 'Map.Title': label },
      transformConstrain(center, requestedZoom) {
        const camera = constrainCamera({ lat: center.lat, lon: center.lng, zoom: requestedZoom });
        return { center: new LngLat(camera.lon, camera.lat), zoom: camera.zoom };
      },
    });
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    mapRef.current = map;
    map.touchZoomRotate.disableRotation();
    addPressListeners(
      map,
      (event) => reportPress(event),
      (position) => reportLongPress(position),
    );
    map.on('moveend', () =>
      reportCamera({ lat: map.getCenter().lat, lon: map.getCenter().lng, zoom: map.getZoom() }),
    );
    map.on('error', (event) => {
      if ('sourceId' in event && event.sourceId === PACK_SOURCE_ID) reportFailure('pack');
      else reportError(event.error);
    });
    void Promise.all([loadImages(), map.once('style.load')]).then(([images]) => {
      if (mapRef.current !== map) return;
      images.forEach(([name, image]) => map.addImage(name, image));
      setLoadedMap(map);
    });
    return () => {
      mapRef.current = null;
      appliedOverlaysRef.current = [];
      window.previewMap = undefined;
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap || loadedMap !== mapRef.current) return;
    overlays.forEach((overlay, index) => applyOverlay(loadedMap, overlay, appliedOverlaysRef.current[index]));
    appliedOverlaysRef.current = overlays;
    window.previewMap = loadedMap;
  }, [loadedMap, overlays]);

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lon, zoom }) =>
      mapRef.current?.easeTo({ center: [lon, lat], zoom, duration: CAMERA_TRANSITION_MS }),
  }));

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />;
}
