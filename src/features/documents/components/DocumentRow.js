import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentReference } from '../../../utils/citations';
import { getDocumentRoute, listDocumentSourceParts } from '../documentDescriptions';

function useIsDocumentSelected({ id, versions }) {
  const documentParams = useSelectedParams('Document');
  const readerParams = useSelectedParams('Reader');
  const isRead =
    !readerParams?.passageId && versions.some((version) => version.id === readerParams?.versionId);
  return isRead || documentParams?.documentId === id;
}

/** A document with its `versions`. One with text opens in the reader, and has a button for its details. */
export function DocumentRow({ document }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const { id, versions, isRestricted, isPaper } = document;
  const title = formatter.localize(document.title);
  const route = getDocumentRoute(document, formatter.language);
  const [institution, versionText] = listDocumentSourceParts(formatter, document);
  const badges = [
    isRestricted && { icon: 'link-outline', label: t('documents.groups.links') },
    versions.length > 1 && { label: t('documents.versionCount', { count: versions.length }) },
    versions.length > 0 &&
      !versions.some((version) => version.isTextIndexed) && { tone: 'warning', label: t('documents.noText') },
  ].filter(Boolean);
  return (
    <ListRow
      isSelected={useIsDocumentSelected(document)}
      hasChevron={isRestricted}
      trailing={<FavouriteMark itemType={isPaper ? 'paper' : 'document'} itemId={id} />}
      actions={
        !isRestricted && (
          <IconButton
            icon="information-circle-outline"
            label={t('documents.detailsOf', { title })}
            onPress={() => openScreen('Document', { documentId: id })}
          />
        )
      }
      onPress={() => openScreen(route.name, route.params)}
    >
      <AppText weight="semibold" numberOfLines={3}>
        {title}
      </AppText>
      <SourceLine parts={[formatDocumentReference(formatter, document), institution]} />
      <SourceLine parts={[versionText]} />
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
