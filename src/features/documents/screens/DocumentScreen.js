import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { Section } from '../../../components/Section';
import { SourceFooter } from '../../../components/SourceLine';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useOfficialLink } from '../../../hooks/useOfficialLink';
import { formatDocumentReference } from '../../../utils/citations';
import { DeleteImportDialog } from '../../imports/components/DeleteImportDialog';
import { EditImportDialog } from '../../imports/components/EditImportDialog';
import { DocumentTitle } from '../../indexes/components/DocumentTitle';
import { PaperDetails } from '../../indexes/components/PaperDetails';
import { PinVersionDialog } from '../../projects/components/AddToProjectDialogs';
import { VersionCard } from '../components/VersionCard';
import { canCompareVersions, getDocumentGroup, listDocumentSourceParts } from '../documentDescriptions';
import { getDocument } from '../documentRepository';

function LinkSection({ document }) {
  const { t } = useFormatter();
  const openOfficialLink = useOfficialLink();
  return (
    <>
      <ButtonRow>
        <Button
          variant="primary"
          role="link"
          icon="open-outline"
          label={t('documents.openOfficialSource')}
          onPress={() => openOfficialLink(document.officialUrl)}
        />
      </ButtonRow>
      <Banner tone="info" message={t('documents.linkOnlyMessage')} />
    </>
  );
}

function VersionsSection({ document }) {
  const { t } = useFormatter();
  const { openScreen, goBack } = usePaneNavigation();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const { id: documentId, versions } = document;
  const isImported = document.origin === 'imported';
  return (
    <Section title={t('documents.versions')}>
      {versions.map((version) => (
        <VersionCard
          key={version.id}
          version={version}
          canDelete={isImported && versions.length > 1}
          onOpenDialog={(name) => setDialog({ name, version })}
        />
      ))}
      <ButtonRow>
        {canCompareVersions(versions) && (
          <Button
            icon="git-compare-outline"
            label={t('documents.compareVersions')}
            onPress={() => openScreen('NewComparison', { documentId })}
          />
        )}
        {isImported && (
          <Button
            icon="add"
            label={t('documents.importVersion')}
            onPress={() => openScreen('Import', { documentId })}
          />
        )}
        {isImported && (
          <Button
            icon="trash-outline"
            label={t('documents.deleteDocument')}
            onPress={() => setDialog({ name: 'delete' })}
          />
        )}
      </ButtonRow>
      {dialog?.name === 'pin' && <PinVersionDialog versionId={dialog.version.id} onClose={closeDialog} />}
      {dialog?.name === 'edit' && <EditImportDialog version={dialog.version} onClose={closeDialog} />}
      {dialog?.name === 'delete' && (
        <DeleteImportDialog
          documentId={documentId}
          versionId={dialog.version?.id}
          onDeleted={dialog.version ? closeDialog : goBack}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}

function DocumentDetails({ document }) {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <DetailScreen
      title={formatDocumentReference(formatter, document) || t('documents.details')}
      actions={<FavouriteStar itemType="document" itemId={document.id} />}
      footer={
        <SourceFooter
          parts={listDocumentSourceParts(formatter, document)}
          officialUrl={document.officialUrl}
        />
      }
    >
      <DetailScrollView>
        <DocumentTitle title={document.title}>
          <Badge tone="info" label={t(`documents.types.${document.docType}`)} />
          <Badge label={t(`documents.groups.${getDocumentGroup(document)}`)} />
          <Badge label={formatter.formatInstitution(document.institution)} />
        </DocumentTitle>
        {document.isRestricted ? (
          <LinkSection document={document} />
        ) : (
          <VersionsSection document={document} />
        )}
      </DetailScrollView>
    </DetailScreen>
  );
}

export function DocumentScreen({ route: { params } }) {
  const documentQuery = useDatabaseQuery(getDocument, [params.documentId]);
  return (
    <DetailQueryView query={documentQuery}>
      {(document) =>
        document.isPaper ? <PaperDetails paperId={document.id} /> : <DocumentDetails document={document} />
      }
    </DetailQueryView>
  );
}
