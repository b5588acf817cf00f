import { toLocalDate } from '../../utils/formatting';

const EXPIRY_WARNING_DAY_COUNT = 90;

/**
 * Returns "renewalPending", "pastExpiry", "expiringSoon" or null. A past date is not reported as a
 * lapse, because the registration may have been renewed since the register was retrieved.
 */
export function getRegistrationStatus({ expiryDate, isRenewalPending }, now = new Date()) {
  if (isRenewalPending) return 'renewalPending';
  if (!expiryDate) return null;
  if (expiryDate < toLocalDate(now)) return 'pastExpiry';
  const warningDate = new Date(now.getFullYear(), now.getMonth(), now.getDate() + EXPIRY_WARNING_DAY_COUNT);
  return expiryDate <= toLocalDate(warningDate) ? 'expiringSoon' : null;
}
