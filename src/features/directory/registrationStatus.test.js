import { getRegistrationStatus } from './registrationStatus';

const NOW = new Date(2027, 0, 11, 23, 30);

it.each([
  ['2027-01-10', false, 'pastExpiry'],
  ['2027-01-10', true, 'renewalPending'],
  ['2027-01-11', false, 'expiringSoon'],
  ['2027-04-11', false, 'expiringSoon'],
  ['2027-04-12', false, null],
  [null, false, null],
])('reports expiryDate %s with isRenewalPending %s as %s', (expiryDate, isRenewalPending, expectedStatus) => {
  expect(getRegistrationStatus({ expiryDate, isRenewalPending }, NOW)).toBe(expectedStatus);
});
