import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { ListPane } from '../../../components/ListPane';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionDialog';
import { Section } from '../../../components/Section';
import { spacing } from '../../../constants/theme';
import { usePaneNavigation, useSelectedParams } from '../../../contexts/PaneContext';
import { changeSettings } from '../../../store/settingsSlice';
import { LANGUAGES } from '../../../utils/localization';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_NAMES = { 'zh-Hant': '繁體中文', 'zh-Hans': '简体中文', en: 'English' };

const LINKS = [
  { screenName: 'Sources', icon: 'library-outline' },
  { screenName: 'Storage', icon: 'server-outline' },
  { screenName: 'Backup', icon: 'archive-outline' },
  { screenName: 'About', icon: 'information-circle-outline' },
];

function LinkRow({ screenName, icon, isLast }) {
  const { t } = useTranslation();
  const { openScreen } = usePaneNavigation();
  const isSelected = useSelectedParams(screenName) !== null;
  return (
    <ListRow
      hasChevron
      icon={icon}
      title={t(`settings.links.${screenName}`)}
      aria-label={t(`settings.links.${screenName}`)}
      isSelected={isSelected}
      isLast={isLast}
      onPress={() => openScreen(screenName)}
    />
  );
}

export function SettingsListScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isUsageEnabled = useSelector((state) => state.settings.isUsageEnabled);
  return (
    <ListPane title={t('common.tabs.Settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section title={t('settings.language')}>
          <Card>
            {LANGUAGES.map((language, index) => (
              <OptionRow
                key={language}
                option={{ label: LANGUAGE_NAMES[language] }}
                isChecked={language === i18n.language}
                isLast={index === LANGUAGES.length - 1}
                onPress={() => dispatch(changeSettings({ language }))}
              />
            ))}
          </Card>
        </Section>
        <Section title={t('settings.general')}>
          <Card>
            {LINKS.map((link, index) => (
              <LinkRow key={link.screenName} {...link} isLast={index === LINKS.length - 1} />
            ))}
          </Card>
        </Section>
        <Section title={t('settings.privacy')}>
          <Card>
            <ListRow
              isLast
              title={t('settings.usageTitle')}
              subtitle={t('settings.usageMessage')}
              trailing={
                <Switch
                  aria-label={t('settings.usageTitle')}
                  value={isUsageEnabled}
                  onValueChange={(value) => dispatch(changeSettings({ isUsageEnabled: value }))}
                />
              }
            />
          </Card>
        </Section>
      </ScrollView>
    </ListPane>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg, paddingTop: spacing.sm },
});
