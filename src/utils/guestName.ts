import { i18n } from '../i18n';

/** A guest's name is empty once the linked visitor is anonymized. */
export function isGuestAnonymized(guest: { name: string }): boolean {
  return guest.name === '';
}

export function getGuestName(guest: { name: string }): string {
  return isGuestAnonymized(guest)
    ? i18n.t('common.anonymizedVisitor')
    : guest.name;
}
