import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';

/** The edit and delete buttons in the corner of a contact's or a note's card. */
export function RecordActions({ editLabel, deleteLabel, onEdit, onDelete }) {
  return (
    <View style={styles.actions}>
      <IconButton icon="create-outline" size={20} label={editLabel} onPress={onEdit} />
      <IconButton icon="trash-outline" size={20} label={deleteLabel} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -spacing.md } });
