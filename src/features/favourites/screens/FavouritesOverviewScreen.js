import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { selectDocumentsTab } from '../../../store/documentsPaneSlice';
import { FavouriteRow } from '../components/FavouriteRow';
import { FAVOURITE_KINDS } from '../favouriteKinds';
import { useFavouriteItems } from '../hooks/useFavouriteItems';

const RECENT_ITEM_COUNT = 3;

function RecentFavourites({ items }) {
  const { t } = useTranslation();
  const recentItems = items.filter((item) => item.row).slice(0, RECENT_ITEM_COUNT);
  if (recentItems.length === 0) return null;
  return (
    <Section title={t('favourites.recent')}>
      <Card>
        {recentItems.map((item) => (
          <FavouriteRow key={item.id} hasIcon item={item} isLast={item === recentItems.at(-1)} />
        ))}
      </Card>
    </Section>
  );
}

function KindLinks() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { openTab } = usePaneNavigation();
  const kinds = Object.entries(FAVOURITE_KINDS);

  function openKind({ tabName, documentsTab }) {
    if (documentsTab) dispatch(selectDocumentsTab(documentsTab));
    openTab(tabName);
  }

  return (
    <Section title={t('favourites.findMore')}>
      <Card>
        {kinds.map(([itemType, kind], index) => (
          <ListRow
            key={itemType}
            hasChevron
            icon={kind.icon}
            title={t(`favourites.kinds.${itemType}`)}
            subtitle={t(`favourites.hints.${itemType}`)}
            isLast={index === kinds.length - 1}
            onPress={() => openKind(kind)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function FavouritesOverviewScreen() {
  const { t } = useTranslation();
  return (
    <DetailQueryView query={useFavouriteItems()}>
      {(items) => (
        <DetailScreen
          title={t('favourites.overviewTitle')}
          subtitle={t('favourites.itemCount', { count: items.length })}
        >
          <DetailScrollView>
            <RecentFavourites items={items} />
            <KindLinks />
          </DetailScrollView>
        </DetailScreen>
      )}
    </DetailQueryView>
  );
}
