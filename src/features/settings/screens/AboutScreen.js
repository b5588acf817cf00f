import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BrandMark } from '../../../components/BrandMark';
import { Card } from '../../../components/Card';
import { DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { colors, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useOfficialLink } from '../../../hooks/useOfficialLink';

const ATTRIBUTIONS = [
  { name: 'legislation', url: 'https://www.elegislation.gov.hk' },
  { name: 'openData', url: 'https://data.gov.hk/en/terms-and-conditions' },
  { name: 'indexes' },
  { name: 'glossary' },
  { name: 'map' },
  { name: 'software' },
];

export function AboutScreen() {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const openOfficialLink = useOfficialLink();
  return (
    <DetailScreen title={t('settings.links.About')}>
      <DetailScrollView>
        <View style={styles.brand}>
          <BrandMark height={64} />
          <View style={styles.brandTexts}>
            <AppText variant="title" color={colors.textOnDark}>
              {t('settings.about.name')}
            </AppText>
            <AppText color={colors.railIcon}>{t('settings.about.tagline')}</AppText>
            <AppText variant="caption" color={colors.railIcon}>
              {t('settings.about.version', { version: deviceInfo.getAppVersion() })}
            </AppText>
          </View>
        </View>
        <Section title={t('settings.about.disclaimerTitle')}>
          <AppText weight="medium">{t('common.disclaimer')}</AppText>
          <AppText color={colors.textSecondary}>{t('settings.about.disclaimer')}</AppText>
        </Section>
        <Section title={t('settings.privacy')}>
          <AppText color={colors.textSecondary}>{t('settings.about.privacy')}</AppText>
        </Section>
        <Section title={t('settings.about.attributions')}>
          <Card>
            {ATTRIBUTIONS.map(({ name, url }, index) => (
              <ListRow
                key={name}
                title={t(`settings.attributions.${name}.title`)}
                subtitle={t(`settings.attributions.${name}.message`)}
                trailing={url && <Icon name="open-outline" size={18} color={colors.accent} />}
                isLast={index === ATTRIBUTIONS.length - 1}
                onPress={url && (() => openOfficialLink(url))}
              />
            ))}
          </Card>
        </Section>
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.tile,
    backgroundColor: colors.rail,
  },
  brandTexts: { flex: 1, gap: 2 },
});
