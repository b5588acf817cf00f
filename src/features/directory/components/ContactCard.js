import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowSnackbar } from '../../../contexts/SnackbarContext';
import { useCopyText } from '../../../hooks/useCopyText';
import { formatPhone } from '../companyFormatting';
import { RecordActions } from './RecordActions';

const AVATAR_SIZE = 40;

function getInitials(name) {
  return name
    .split(/\s+/, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}

export function ContactCard({ contact: { name, role, phone, email, notes }, onEdit, onDelete }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const showSnackbar = useShowSnackbar();
  const copyText = useCopyText();

  // A tablet often has no app for calls or mail.
  function openAddress(scheme, address) {
    linkOpener.openUrl(`${scheme}:${address}`).catch(() =>
      showSnackbar(t(`directory.noApp.${scheme}`), {
        label: t('common.copy'),
        onPress: () => copyText(address),
      }),
    );
  }

  return (
    <Card isPadded>
      <View style={styles.header}>
        <View aria-hidden style={styles.avatar}>
          <AppText weight="semibold" color={colors.accent} maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText weight="semibold">{name}</AppText>
          {Boolean(role) && (
            <AppText variant="caption" color={colors.textSecondary}>
              {role}
            </AppText>
          )}
        </View>
        <RecordActions
          editLabel={t('directory.editNamed', { name })}
          deleteLabel={t('directory.deleteNamed', { name })}
          onEdit={onEdit}
          onDelete={onDelete}
        />
      </View>
      {Boolean(notes) && (
        <AppText selectable color={colors.textSecondary}>
          {notes}
        </AppText>
      )}
      {Boolean(phone || email) && (
        <ButtonRow>
          {phone && (
            <Button
              icon="call-outline"
              label={formatPhone(phone)}
              aria-label={t('directory.call', { phone: formatPhone(phone) })}
              onPress={() => openAddress('tel', phone)}
            />
          )}
          {email && (
            <Button
              icon="mail-outline"
              label={email}
              aria-label={t('directory.sendEmail', { email })}
              onPress={() => openAddress('mailto', email)}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: colors.selected,
  },
  names: { flex: 1 },
});
