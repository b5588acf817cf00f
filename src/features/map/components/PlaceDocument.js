import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SourceLine } from '../../../components/SourceLine';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { findPlaceTitle, formatDocumentSource, getDocumentRoute, getPlaceDocument } from '../placeDocuments';

export function PlaceDocument({ place }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  const query = useDatabaseQuery(getPlaceDocument, [place.documentId]);

  function openDocument(document) {
    const { name, params } = getDocumentRoute(document);
    openScreen(name, params);
  }

  return (
    <Card>
      <QueryView query={query}>
        {(document) => (
          <ListRow icon="document-text-outline" hasChevron isLast onPress={() => openDocument(document)}>
            <AppText weight="medium" numberOfLines={3}>
              {formatter.localize(findPlaceTitle(document, place.label))}
            </AppText>
            <SourceLine parts={[formatDocumentSource(formatter, document)]} />
          </ListRow>
        )}
      </QueryView>
    </Card>
  );
}
