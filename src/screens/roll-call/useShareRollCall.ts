import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import { usePlatform } from '../../platform/PlatformContext';
import { joinDetails } from '../../utils/text';
import { formatPartyName } from '../../utils/visitorName';
import {
  countPeople,
  getHeadcount,
  GROUP_NAMES,
  type Party,
  type RollCallGroups,
} from './rollCallGroups';

/** Returns the function that opens the share sheet with the roll call as plain text. */
export function useShareRollCall() {
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { formatDate, formatMinute, formatTimestamp } = useFormatters();
  const now = useNow();
  const showToast = useToast();

  const formatParty = ({ entry }: Party) =>
    `- ${joinDetails(formatPartyName(entry), entry.phone, t('rollCall.withHost', { name: entry.hostName }))}`;

  return (groups: RollCallGroups, generatedAt: string) => {
    const heading = [
      joinDetails(
        t('rollCall.title'),
        formatDate(now.date, 'long'),
        formatMinute(now.minute),
      ),
      t('rollCall.headcount', getHeadcount(groups)),
      t('rollCall.listAge', { time: formatTimestamp(generatedAt) }),
    ];
    const sections = GROUP_NAMES.filter(name => groups[name].length > 0).map(
      name => [
        `${t(`rollCall.groups.${name}`)} (${countPeople(groups[name])})`,
        ...groups[name].map(formatParty),
      ],
    );
    const text = [heading, ...sections]
      .map(lines => lines.join('\n'))
      .join('\n\n');
    sharing
      .shareText(text)
      .catch(() =>
        showToast({ kind: 'error', message: t('errors.request.internal') }),
      );
  };
}
