import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListPane } from '../components/ListPane';
import { UnderlineTabs } from '../components/UnderlineTabs';
import { selectDocumentsTab } from '../store/documentsPaneSlice';
import { AskTab } from '../features/ask/screens/AskTab';
import { LibraryTab } from '../features/documents/screens/LibraryTab';
import { SearchTab } from '../features/documents/screens/SearchTab';
import { ImportButton } from '../features/imports/components/ImportButton';
import { IndexesTab } from '../features/indexes/screens/IndexesTab';

const TAB_COMPONENTS = { search: SearchTab, ask: AskTab, library: LibraryTab, indexes: IndexesTab };

/** Composes four features into the Documents list pane. Hidden tabs stay mounted and keep their text. */
export function DocumentsPane() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const activeTab = useSelector((state) => state.documentsPane.activeTab);
  const options = Object.keys(TAB_COMPONENTS).map((value) => ({
    value,
    label: t(`common.documentTabs.${value}`),
  }));
  return (
    <ListPane
      title={t('common.tabs.Documents')}
      actions={<ImportButton />}
      controls={
        <UnderlineTabs
          options={options}
          value={activeTab}
          onChange={(tab) => dispatch(selectDocumentsTab(tab))}
        />
      }
    >
      {Object.entries(TAB_COMPONENTS).map(([name, Tab]) => (
        <View key={name} style={name === activeTab ? styles.activeTab : styles.hiddenTab}>
          <Tab />
        </View>
      ))}
    </ListPane>
  );
}

const styles = StyleSheet.create({
  activeTab: { flex: 1, paddingTop: 4 },
  hiddenTab: { display: 'none' },
});
