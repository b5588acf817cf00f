import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDocumentReference, formatVersionSource } from '../../../utils/citations';

/** A card of `versions`, each of which opens in the reader. */
export function VersionLinks({ versions, icon }) {
  const formatter = useFormatter();
  const { openScreen } = usePaneNavigation();
  return (
    <Card>
      {versions.map((version, index) => (
        <ListRow
          key={version.id}
          hasChevron
          icon={icon}
          title={formatter.localize(version.title)}
          isLast={index === versions.length - 1}
          onPress={() => openScreen('Reader', { versionId: version.id })}
        >
          <SourceLine
            parts={[formatDocumentReference(formatter, version), formatVersionSource(formatter, version)]}
          />
        </ListRow>
      ))}
    </Card>
  );
}
