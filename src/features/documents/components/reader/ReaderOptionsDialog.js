import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../../components/AppText';
import { Dialog } from '../../../../components/Dialog';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { usePaneNavigation } from '../../../../contexts/PaneContext';
import { changeSettings } from '../../../../store/settingsSlice';

const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5, 1.75];

function TextSizeRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const textScale = useSelector((state) => state.settings.readerTextScale);
  const renderStepButton = (icon, label, readerTextScale) => (
    <IconButton
      icon={icon}
      label={label}
      isDisabled={!readerTextScale}
      onPress={() => dispatch(changeSettings({ readerTextScale }))}
    />
  );
  return (
    <ListRow
      icon="text-outline"
      title={t('documents.reader.textSize')}
      actions={
        <>
          {renderStepButton(
            'remove-circle-outline',
            t('documents.reader.smallerText'),
            TEXT_SCALES.findLast((scale) => scale < textScale),
          )}
          <AppText isNumeric aria-live="polite">{`${Math.round(textScale * 100)}%`}</AppText>
          {renderStepButton(
            'add-circle-outline',
            t('documents.reader.largerText'),
            TEXT_SCALES.find((scale) => scale > textScale),
          )}
        </>
      }
    />
  );
}

export function ReaderOptionsDialog({ version, canCompare, onAddToProject, onClose }) {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();

  function openDocumentScreen(name) {
    onClose();
    openScreen(name, { documentId: version.documentId });
  }

  return (
    <Dialog title={t('documents.reader.options')} icon="options-outline" body="rows" onClose={onClose}>
      {version.isTextIndexed && <TextSizeRow />}
      <ListRow
        hasChevron
        icon="briefcase-outline"
        title={t('documents.addToProject')}
        onPress={onAddToProject}
      />
      {canCompare && (
        <ListRow
          hasChevron
          icon="git-compare-outline"
          title={t('documents.compareVersions')}
          onPress={() => openDocumentScreen('NewComparison')}
        />
      )}
      <ListRow
        isLast
        hasChevron
        icon="information-circle-outline"
        title={t('documents.details')}
        onPress={() => openDocumentScreen('Document')}
      />
    </Dialog>
  );
}
