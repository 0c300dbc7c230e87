import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import { spacing } from '../../themes';
import { getFirstName } from '../../utils/text';
import { Touchable } from '../buttons/Touchable';
import { Column, Row } from '../layout/Flex';
import { Avatar } from '../list-items/Avatar';
import { Text } from '../text/Text';

/** The header of each role's home: the avatar that opens Profile, a greeting and the date. */
export function GreetingHeader({ actions }: { actions?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const { formatDate } = useFormatters();
  const now = useNow();
  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        aria-label={t('common.actions.openProfile')}
        radius="full"
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar name={displayName} size={46} hasRing />
      </Touchable>
      <Column fill>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {t(`common.greeting.${getDayPeriod(now.minute)}`, {
            name: getFirstName(displayName),
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(now.date, 'long')}
        </Text>
      </Column>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

function getDayPeriod(minute: number) {
  if (minute < 12 * 60) {
    return 'morning';
  }
  return minute < 18 * 60 ? 'afternoon' : 'evening';
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row' },
});
