import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { DetailQueryView, DetailScreen, DetailScrollView } from '../../../components/DetailScreen';
import { FavouriteStar } from '../../../components/FavouriteStar';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { SourceFooter } from '../../../components/SourceLine';
import { DISTRICT_NAMES } from '../../../constants/districts';
import { colors, spacing } from '../../../constants/theme';
import { usePaneNavigation } from '../../../contexts/PaneContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { formatCompanySource, getCompanyNames } from '../companyFormatting';
import { getCompanyDetails } from '../companyRepository';
import { CollabNoteSection } from '../components/CollabNoteSection';
import { ContactSection } from '../components/ContactSection';
import { RegistrationList } from '../components/RegistrationList';
import { useRecordExport } from '../hooks/useRecordExport';
import { getRegistrationStatus } from '../registrationStatus';

function CompanyHeading({ company }) {
  const formatter = useFormatter();
  const { isDetailWide } = useLayout();
  const { name, otherName } = getCompanyNames(formatter, company);
  return (
    <View style={styles.heading}>
      <AppText variant={isDetailWide ? 'largeTitle' : 'title'} role="heading" selectable>
        {name}
      </AppText>
      {Boolean(otherName) && (
        <AppText variant="heading" color={colors.accent} selectable>
          {otherName}
        </AppText>
      )}
      {company.district && (
        <View style={styles.district}>
          <Icon name="location-outline" size={15} />
          <AppText variant="caption" color={colors.textSecondary}>
            {formatter.localize(DISTRICT_NAMES[company.district])}
          </AppText>
        </View>
      )}
    </View>
  );
}

function CompanyDetails({ company }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openScreen } = usePaneNavigation();
  const { id, isListed, registrations, contacts, notes } = company;
  const [exportRecords, isExporting] = useRecordExport(id);
  const isPastExpiry = registrations.some(
    (registration) => getRegistrationStatus(registration) === 'pastExpiry',
  );
  return (
    <DetailScreen
      hasDivider={false}
      actions={
        <>
          {contacts.length + notes.length > 0 && (
            <IconButton
              icon="share-outline"
              label={t('directory.exportCompany')}
              isDisabled={isExporting}
              onPress={exportRecords}
            />
          )}
          <FavouriteStar itemType="company" itemId={id} />
        </>
      }
      footer={
        <SourceFooter
          parts={[formatCompanySource(formatter, company)]}
          onPress={() => openScreen('Sources')}
        />
      }
    >
      <DetailScrollView style={styles.body}>
        <CompanyHeading company={company} />
        {!isListed && <Banner message={t('directory.unlistedMessage')} />}
        <Section title={t(isListed ? 'directory.registrations' : 'directory.formerRegistrations')}>
          <RegistrationList company={company} />
          {isListed && isPastExpiry && (
            <AppText variant="caption" color={colors.textSecondary}>
              {t('directory.pastExpiryHint')}
            </AppText>
          )}
        </Section>
        <ContactSection companyId={id} contacts={contacts} />
        <CollabNoteSection
          companyId={id}
          companyName={getCompanyNames(formatter, company).name}
          notes={notes}
        />
      </DetailScrollView>
    </DetailScreen>
  );
}

export function CompanyScreen({ route }) {
  const query = useDatabaseQuery(getCompanyDetails, [route.params.companyId]);
  return <DetailQueryView query={query}>{(company) => <CompanyDetails company={company} />}</DetailQueryView>;
}

const styles = StyleSheet.create({
  body: { marginTop: -spacing.md },
  heading: { gap: spacing.xs },
  district: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
