import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useLayout } from '../../../hooks/useLayout';
import { PROJECT_TABS } from '../projectCounts';

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** The body of a project tab. `addButton` holds the props of the button that leads to a new item. */
export function ProjectItemList({ tabName, query, addButton, renderItem }) {
  const { t } = useTranslation();
  const { detailPadding } = useLayout();
  const { icon } = PROJECT_TABS.find((tab) => tab.name === tabName);
  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            icon={icon}
            title={t(`projects.empty.${tabName}.title`)}
            message={t(`projects.empty.${tabName}.message`)}
          >
            <Button {...addButton} />
          </EmptyState>
        ) : (
          <VirtualList
            data={items}
            renderItem={({ item }) => renderItem(item)}
            ItemSeparatorComponent={ItemSeparator}
            contentContainerStyle={{ paddingHorizontal: detailPadding, paddingBottom: spacing.xl }}
            ListHeaderComponent={
              <ButtonRow style={styles.addRow}>
                <Button variant="link" {...addButton} />
              </ButtonRow>
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  addRow: { marginLeft: -spacing.sm, paddingVertical: spacing.xs },
});
