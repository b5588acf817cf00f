import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { BaseMap } from '../../features/map/baseMap/BaseMap';

const TILE_TIMEOUT_MS = 15000;

// On Android, setting telemetry creates a map view, so the token must be set first.
async function loadMapboxMap(accessToken) {
  const { setAccessToken, setTelemetryEnabled } = require('@rnmapbox/maps');
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return require('./MapboxMap').MapboxMap;
}

/**
 * Shows the base map until Mapbox has loaded its tiles behind it, and again if the connection is lost.
 * Offline, Mapbox is not loaded at all. The camera carries over in both directions.
 */
export function TiledMap({ ref, accessToken, initialCamera, onCameraChange, ...props }) {
  const { networkMonitor } = useServices();
  // `status` is "loading", "loaded" or "unavailable"; `startCamera` is where a newly mounted view starts.
  const [tiles, setTiles] = useState({ status: 'loading', MapboxMap: null, startCamera: initialCamera });
  const { status, MapboxMap, startCamera } = tiles;
  const cameraRef = useRef(initialCamera);
  const baseMapRef = useRef(null);
  const mapboxRef = useRef(null);
  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => (baseMapRef.current ?? mapboxRef.current).moveCamera(camera),
  }));

  const changeTiles = useCallback((newStatus, component = null) => {
    setTiles({ status: newStatus, MapboxMap: component, startCamera: cameraRef.current });
  }, []);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    let isCurrent = true;
    const reportFailure = () => isCurrent && changeTiles('unavailable');
    async function startLoading() {
      if (!(await networkMonitor.isOnline())) return reportFailure();
      const component = await loadMapboxMap(accessToken);
      return isCurrent && changeTiles('loading', component);
    }
    startLoading().catch(reportFailure);
    const timer = setTimeout(reportFailure, TILE_TIMEOUT_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [status, accessToken, networkMonitor, changeTiles]);

  function reportCamera(camera) {
    cameraRef.current = camera;
    onCameraChange(camera);
  }

  function showTiles() {
    if (status !== 'loading') return;
    mapboxRef.current.moveCamera(cameraRef.current, 0);
    changeTiles('loaded', MapboxMap);
  }

  // Mapbox reports an error for any one missing tile or glyph, even while the map as a whole loads.
  async function checkConnection() {
    if (!(await networkMonitor.isOnline())) changeTiles('unavailable');
  }

  const isLoaded = status === 'loaded';
  return (
    <>
      {MapboxMap && (
        <MapboxMap
          {...props}
          ref={mapboxRef}
          initialCamera={startCamera}
          isHidden={!isLoaded}
          onCameraChange={(camera) => isLoaded && reportCamera(camera)}
          onLoad={showTiles}
          onLoadingError={checkConnection}
        />
      )}
      {!isLoaded && (
        <BaseMap
          {...props}
          ref={baseMapRef}
          initialCamera={startCamera}
          isLoadingTiles={status === 'loading'}
          onCameraChange={reportCamera}
          onRetryTiles={() => changeTiles('loading')}
        />
      )}
    </>
  );
}
