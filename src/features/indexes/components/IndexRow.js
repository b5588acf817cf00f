import { AppText } from '../../../components/AppText';
import { FavouriteMark } from '../../../components/FavouriteStar';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SourceLine } from '../../../components/SourceLine';
import { colors } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { useFormatter } from '../../../hooks/useFormatter';

/** A paper or a standard contract. The row opens its official link, and its button the details. */
export function IndexRow({ entry, onOpenLink }) {
  const { t, localize, formatDate, formatInstitution } = useFormatter();
  const { openScreen } = usePaneNavigation();
  const isPaper = entry.body !== null;
  const [screenName, idName] = isPaper ? ['Paper', 'paperId'] : ['Document', 'documentId'];
  const isSelected = useSelectedParams(screenName)?.[idName] === entry.id;
  const title = localize(entry.title);
  return (
    <ListRow
      role="link"
      accessibilityHint={t('indexes.openHint')}
      isSelected={isSelected}
      trailing={<FavouriteMark itemType={isPaper ? 'paper' : 'document'} itemId={entry.id} />}
      actions={
        <IconButton
          icon="information-circle-outline"
          label={t('indexes.detailsOf', { title })}
          onPress={() => openScreen(screenName, { [idName]: entry.id })}
        />
      }
      onPress={() => onOpenLink(entry.officialUrl)}
    >
      <AppText weight="semibold" numberOfLines={4}>
        {`${title} `}
        <Icon name="open-outline" size={14} color={colors.accent} />
      </AppText>
      {entry.items.length > 1 && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('indexes.moreItems', { count: entry.items.length - 1 })}
        </AppText>
      )}
      <SourceLine
        parts={[isPaper ? entry.reference : formatInstitution(entry.institution), formatDate(entry.issued)]}
      />
    </ListRow>
  );
}
