import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';

const STATUS_TONES = { renewalPending: 'info', expiringSoon: 'warning', pastExpiry: 'error' };

/** `status` is a result of getRegistrationStatus. */
export function StatusBadge({ status }) {
  const { t } = useTranslation();
  if (!status) return null;
  return (
    <Badge
      icon="time-outline"
      tone={STATUS_TONES[status]}
      label={t(`directory.statuses.${status}`)}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: 3 } });
