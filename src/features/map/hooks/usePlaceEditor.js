import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useAction } from '../../../hooks/useAction';
import { clampCoordinate } from '../camera';
import { getDirectionOffset } from '../directions';
import {
  addPlace,
  deletePlace,
  movePlace,
  resetPlace,
  updatePlace,
  validateCoordinate,
} from '../placeRepository';
import { offsetCoordinate } from '../projection';

const NUDGE_DISTANCE = 12;
const NO_SELECTION = { placeIds: [], isAdjusting: false };

/**
 * The map's selection and every change to a place. `camera` comes from useMapCamera. `dialog` is the
 * open dialog, `{kind: 'form' | 'deletion', place}`, or null.
 */
export function usePlaceEditor({ places, reloadPlaces, camera }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const showSnackbar = useShowSnackbar();
  const [{ placeIds, isAdjusting }, setSelection] = useState(NO_SELECTION);
  const [dialog, setDialog] = useState(null);
  const findPlace = (placeId) => places.find((place) => place.id === placeId);
  const selectedPlaces = placeIds.map(findPlace).filter(Boolean);
  const selectedPlace = selectedPlaces.length === 1 ? selectedPlaces[0] : null;

  function selectPlace(place) {
    Keyboard.dismiss();
    setSelection({ placeIds: [place.id], isAdjusting: false });
    camera.showCoordinate(place);
  }

  function selectPins(pinIds) {
    if (isAdjusting && pinIds[0] === selectedPlace?.id) return;
    setSelection({ placeIds: pinIds, isAdjusting: false });
    camera.revealCoordinate(findPlace(pinIds[0]));
  }

  // `isAtCentre` marks a place added by the button, which the user has yet to position.
  const [startAdding] = useAction(({ lat, lng }, isAtCentre = false) => {
    validateCoordinate({ lat, lng });
    setDialog({ kind: 'form', place: { lat, lng, isAtCentre } });
  });

  async function saveForm(values) {
    const { id, lat, lng, isAtCentre } = dialog.place;
    if (id) {
      await updatePlace(database, id, values);
    } else {
      const placeId = await addPlace(database, { ...values, lat, lng });
      setSelection({ placeIds: [placeId], isAdjusting: isAtCentre });
      camera.revealCoordinate({ lat, lng });
    }
    // A snackbar would cover the arrows with which the new pin is positioned.
    if (!isAtCentre) showSnackbar(t('map.locationSaved'));
  }

  async function confirmDeletion() {
    await deletePlace(database, dialog.place.id);
    showSnackbar(t('map.locationDeleted'));
  }

  const [restorePosition] = useAction((place) =>
    place.isUserAdded || place.isMoved
      ? movePlace(database, place.id, place)
      : resetPlace(database, place.id),
  );
  const showUndo = (message, place) =>
    showSnackbar(message, { label: t('common.undo'), onPress: () => restorePosition(place) });

  const [dropPin] = useAction(async (placeId, coordinate) => {
    await movePlace(database, placeId, coordinate);
    await reloadPlaces();
    // While adjusting, a snackbar would cover the sheet's buttons.
    if (!isAdjusting) showUndo(t('map.locationMoved'), findPlace(placeId));
  });

  const [nudgePlace] = useAction(async (direction) => {
    const offset = getDirectionOffset(direction, NUDGE_DISTANCE);
    const coordinate = clampCoordinate(offsetCoordinate(selectedPlace, offset, camera.getCamera().zoom));
    await movePlace(database, selectedPlace.id, coordinate);
    await reloadPlaces();
    camera.revealCoordinate(coordinate);
  });

  const [resetPosition] = useAction(async () => {
    await resetPlace(database, selectedPlace.id);
    camera.revealCoordinate({ lat: selectedPlace.origLat, lng: selectedPlace.origLng });
    showUndo(t('map.locationReset'), selectedPlace);
  });

  function startAdjustment() {
    setSelection({ placeIds, isAdjusting: true });
    camera.showCoordinate(selectedPlace);
  }

  return {
    selectedPlaces,
    selectedPlace,
    isAdjusting,
    dialog,
    selectPlace,
    selectPins,
    clearSelection: () => setSelection(NO_SELECTION),
    startAdding,
    startEditing: () => setDialog({ kind: 'form', place: selectedPlace }),
    startDeletion: () => setDialog({ kind: 'deletion', place: selectedPlace }),
    closeDialog: () => setDialog(null),
    saveForm,
    confirmDeletion,
    startAdjustment,
    endAdjustment: () => setSelection({ placeIds, isAdjusting: false }),
    dropPin,
    nudgePlace,
    resetPosition,
  };
}
