import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { colors, tones } from '../../../constants/theme';
import { joinDetails } from '../../../utils/formatting';

const STATUS_MARKS = { provisional: 'p', revised: 'r' };

/** A table cell's text after the mark of its `status`. The mark leads, so that digits stay aligned. */
export function MarkedValue({ text, status, ...textProps }) {
  return (
    <AppText {...textProps} weight="regular" isNumeric>
      {Boolean(status) && (
        <AppText {...textProps} variant="small" color={tones.warning.text}>
          {`${STATUS_MARKS[status]}\u00a0`}
        </AppText>
      )}
      {text}
    </AppText>
  );
}

/** Explains the marks among `statuses`. */
export function StatusLegend({ statuses }) {
  const { t } = useTranslation();
  const entries = Object.entries(STATUS_MARKS)
    .filter(([status]) => statuses.includes(status))
    .map(([status, mark]) => t(`statistics.legend.${status}`, { mark }));
  if (entries.length === 0) return null;
  return (
    <AppText variant="caption" color={colors.textMuted}>
      {joinDetails(entries)}
    </AppText>
  );
}
