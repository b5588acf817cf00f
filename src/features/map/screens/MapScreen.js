import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryView } from '../../../components/QueryView';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { clampCoordinate } from '../camera';
import { MapControls } from '../components/MapControls';
import { MAP_HEADER_HEIGHT, MapHeader } from '../components/MapHeader';
import { PlaceDialogs } from '../components/PlaceDialogs';
import { PlaceListPane } from '../components/PlaceListPane';
import { SelectionPanel } from '../components/SelectionPanel';
import { useMapCamera } from '../hooks/useMapCamera';
import { usePlaceEditor } from '../hooks/usePlaceEditor';
import { useUserLocation } from '../hooks/useUserLocation';
import { createPins } from '../pins';
import { listPlaces } from '../placeRepository';

/** The map's size: estimated from the window until it is measured, and kept while the tab is hidden. */
function useMapSize() {
  const { detailWidth } = useLayout();
  const { height } = useWindowDimensions();
  const [size, setSize] = useState({ width: detailWidth, height });
  function measureMap({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, measureMap];
}

// The tree is the same in both layouts, so rotation keeps the camera, the selection and the search text.
function MapPanes({ places, reloadPlaces }) {
  const { MapView } = useServices();
  const { localize } = useFormatter();
  const { isWide, listWidth } = useLayout();
  const safeTop = useSafeAreaInsets().top;
  const [size, measureMap] = useMapSize();
  const [isListOpen, setIsListOpen] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { viewProps, camera } = useMapCamera(size);
  const editor = usePlaceEditor({ places, reloadPlaces, camera });
  const location = useUserLocation(camera.showCoordinate);

  const selectedId = editor.selectedPlace?.id;
  const adjustedId = editor.isAdjusting ? selectedId : null;
  const pins = useMemo(
    () => createPins(places, { localize, selectedId, adjustedId }),
    [places, localize, selectedId, adjustedId],
  );
  const hasSheet = editor.selectedPlaces.length > 0;
  const insets = { top: safeTop + (isWide ? 0 : MAP_HEADER_HEIGHT), bottom: hasSheet ? sheetHeight : 0 };
  const isMapCovered = !isWide && isListOpen;
  const closeList = () => setIsListOpen(false);
  useBackHandler(isMapCovered, closeList);

  function selectFromList(place) {
    closeList();
    editor.selectPlace(place);
  }

  function addAtCentre() {
    closeList();
    editor.startAdding(clampCoordinate(camera.getCamera()), true);
  }

  const narrowListStyle = isListOpen ? styles.coveringList : styles.hiddenList;
  return (
    <View style={styles.screen}>
      <View style={isWide ? [styles.sideList, { width: listWidth }] : narrowListStyle}>
        <PlaceListPane
          places={places}
          selectedId={selectedId}
          onSelect={selectFromList}
          onAdd={addAtCentre}
          onBack={isWide ? undefined : closeList}
        />
      </View>
      <View aria-hidden={isMapCovered} onLayout={measureMap} style={styles.map}>
        <MapView
          {...viewProps}
          pins={pins}
          size={size}
          insets={insets}
          userPosition={location.position}
          onPress={() => editor.isAdjusting || editor.clearSelection()}
          onLongPress={editor.startAdding}
          onPinsPress={editor.selectPins}
          onPinMove={editor.dropPin}
        />
        {!isWide && (
          <MapHeader topInset={safeTop} onOpenList={() => setIsListOpen(true)} onAdd={addAtCentre} />
        )}
        <MapControls
          topInset={insets.top}
          location={location}
          onZoom={camera.changeZoom}
          onShowTerritory={camera.showTerritory}
        />
        {hasSheet && <SelectionPanel editor={editor} onHeightChange={setSheetHeight} />}
      </View>
      <PlaceDialogs editor={editor} />
    </View>
  );
}

export function MapScreen() {
  const query = useDatabaseQuery(listPlaces);
  return (
    <QueryView query={query}>
      {(places) => <MapPanes places={places} reloadPlaces={query.refetch} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  sideList: { borderRightWidth: 1, borderRightColor: colors.border },
  coveringList: { position: 'absolute', inset: 0, zIndex: 1 },
  hiddenList: { display: 'none' },
  map: { flex: 1, overflow: 'hidden' },
});
