import { i18n } from '../i18n';

/** Anonymization empties the name of a visitor, and of their visits and guest entries. */
export function isAnonymizedName(name: string): boolean {
  return name === '';
}

export function formatVisitorName(name: string): string {
  return isAnonymizedName(name) ? i18n.t('common.anonymizedVisitor') : name;
}

/** Returns "Meera Iyer +2" for a party of three. */
export function formatPartyName({
  visitorName,
  partySize,
}: {
  visitorName: string;
  partySize: number;
}): string {
  const name = formatVisitorName(visitorName);
  return partySize > 1
    ? i18n.t('visits.row.nameWithParty', {
        name,
        companionCount: partySize - 1,
      })
    : name;
}
