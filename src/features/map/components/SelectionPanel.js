import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { AdjustmentSheet } from './AdjustmentSheet';
import { PlaceSheet } from './PlaceSheet';
import { SharedPointSheet } from './SharedPointSheet';

function SelectionSheet({ editor }) {
  const { selectedPlaces, selectedPlace: place } = editor;
  if (!place) {
    return (
      <SharedPointSheet
        places={selectedPlaces}
        onSelect={editor.selectPlace}
        onClose={editor.clearSelection}
      />
    );
  }
  if (editor.isAdjusting) {
    return <AdjustmentSheet place={place} onNudge={editor.nudgePlace} onDone={editor.endAdjustment} />;
  }
  return (
    <PlaceSheet
      place={place}
      onAdjust={editor.startAdjustment}
      onReset={editor.resetPosition}
      onEdit={editor.startEditing}
      onDelete={editor.startDeletion}
      onClose={editor.clearSelection}
    />
  );
}

/** Shows the selection of `editor`, the result of usePlaceEditor, over the bottom of the map. */
export function SelectionPanel({ editor, onHeightChange }) {
  const { isWide } = useLayout();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, isWide && styles.widePanel]}
    >
      <View style={[styles.surface, isWide && styles.card]}>
        <SelectionSheet editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '55%', pointerEvents: 'box-none' },
  widePanel: { alignItems: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  surface: {
    flexShrink: 1,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.dialog,
  },
  card: { width: '100%', maxWidth: 560, borderRadius: radii.tile },
});
