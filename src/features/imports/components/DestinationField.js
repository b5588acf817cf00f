import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionDialog } from '../../../components/OptionDialog';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/formatting';

/** Chooses between a new document (`document` is null) and a new version of one of `documents`. */
export function DestinationField({ documents, document, onChange }) {
  const { t, localize, formatInstitution } = useFormatter();
  const [isChoosing, setIsChoosing] = useState(false);
  const describeDocument = ({ institution, versionCount }) =>
    joinDetails([formatInstitution(institution), t('documents.versionCount', { count: versionCount })]);

  function changeMode(mode) {
    if (mode === 'document') onChange(null);
    else if (documents.length === 1) onChange(documents[0]);
    else setIsChoosing(true);
  }

  return (
    <View style={styles.field}>
      <SegmentedControl
        options={[
          { value: 'document', label: t('imports.newDocument') },
          { value: 'version', label: t('imports.newVersion') },
        ]}
        value={document ? 'version' : 'document'}
        onChange={changeMode}
      />
      {document && (
        <Card>
          <ListRow
            isLast
            hasChevron
            icon="layers-outline"
            title={localize(document.title)}
            subtitle={describeDocument(document)}
            onPress={() => setIsChoosing(true)}
          />
        </Card>
      )}
      {isChoosing && (
        <OptionDialog
          icon="layers-outline"
          title={t('imports.chooseDocument')}
          options={documents.map((option) => ({
            value: option.id,
            label: localize(option.title),
            description: describeDocument(option),
          }))}
          value={document?.id}
          onSelect={(documentId) => onChange(documents.find(({ id }) => id === documentId))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
