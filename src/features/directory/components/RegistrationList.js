import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/formatting';
import { formatClasses } from '../companyFormatting';
import { getRegistrationStatus } from '../registrationStatus';
import { StatusBadge } from './StatusBadge';
import { TRADE_ICONS } from './tradeIcons';

export function RegistrationList({ company: { registrations, isListed } }) {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const copyText = useCopyText();
  return (
    <Card>
      {registrations.map((registration, index) => {
        const { number, trade, classes, expiryDate } = registration;
        return (
          <ListRow
            key={number}
            icon={TRADE_ICONS[trade]}
            iconColor={isListed ? colors.accent : colors.iconMuted}
            title={t(`directory.registers.${trade}`)}
            isLast={index === registrations.length - 1}
            actions={
              <IconButton
                icon="copy-outline"
                size={19}
                label={t('directory.copyNumber', { number })}
                onPress={() => copyText(number)}
              />
            }
          >
            <AppText variant="caption" color={colors.textSecondary}>
              {joinDetails([
                number,
                formatClasses(formatter, classes),
                expiryDate && t('directory.expiryDate', { date: formatDate(expiryDate) }),
              ])}
            </AppText>
            {isListed && <StatusBadge status={getRegistrationStatus(registration)} />}
          </ListRow>
        );
      })}
    </Card>
  );
}
