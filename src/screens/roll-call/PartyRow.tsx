import CircleCheck from 'lucide-react-native/icons/circle-check';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconButton,
  LinkButton,
  PersonRow,
  Row,
} from '../../components';
import { useContactLinks } from '../../hooks/useContactLinks';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import { markSafe, undoMark } from '../../redux/rollCallSlice';
import { useAppDispatch } from '../../redux/typedHooks';
import { spacing } from '../../themes';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { formatPartyName } from '../../utils/visitorName';
import type { Party } from './rollCallGroups';

export const PartyRow = memo(PartyCard, arePropsEqual);

function PartyCard({ entry, markedAtMs }: Party) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { callPhone } = useContactLinks();
  const { formatTime } = useFormatters();
  const now = useNow();
  const name = formatPartyName(entry);
  const hostText = t('rollCall.withHost', { name: entry.hostName });
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <PersonRow
          name={name}
          detail={joinDetails(
            markedAtMs !== undefined && formatTime(markedAtMs),
            entry.partySize > 1 &&
              t('rollCall.party', { partySize: entry.partySize }),
            hostText,
          )}
        />
      </View>
      {markedAtMs === undefined ? (
        <Row gap="xs" style={styles.actions}>
          {entry.phone ? (
            <IconButton
              icon={Phone}
              color="accentText"
              size={20}
              accessibilityLabel={t('rollCall.callName', { name })}
              onPress={() => callPhone(entry.phone)}
            />
          ) : null}
          <Button
            variant="secondary"
            size="small"
            label={t('rollCall.markSafe')}
            accessibilityLabel={t('rollCall.markNameSafe', { name })}
            onPress={() =>
              dispatch(
                markSafe({
                  visitId: entry.visitId,
                  markedAtMs: now.timestampMs,
                }),
              )
            }
          />
        </Row>
      ) : (
        <Row style={styles.actions}>
          <LinkButton
            label={t('rollCall.undo')}
            accessibilityLabel={t('rollCall.undoName', { name })}
            onPress={() => dispatch(undoMark(entry.visitId))}
          />
          <Icon icon={CircleCheck} color="accentText" size={24} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap below the name before the name becomes unreadably short.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 0,
  },
  person: { flexGrow: 1, flexBasis: 160 },
  actions: { paddingVertical: spacing.sm },
});
