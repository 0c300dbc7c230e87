import { i18n } from '../../i18n';

export function formatPartyName({
  visitorName,
  partySize,
}: {
  visitorName: string;
  partySize: number;
}): string {
  const name = visitorName || i18n.t('common.anonymizedVisitor');
  return partySize > 1 ? `${name} +${partySize - 1}` : name;
}
