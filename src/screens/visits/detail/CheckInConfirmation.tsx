import { StackActions, useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Column, LinkButton, Row, Text } from '../../../components';
import { createThemedStyles, getTint, radii, spacing } from '../../../themes';
import { OpeningDoorIllustration } from './OpeningDoorIllustration';

/** Confirms a check-in above the visit's details, and leads on to the next one. */
export function CheckInConfirmation() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="lg" style={styles.card}>
      <OpeningDoorIllustration />
      <Column fill style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('visits.confirmation.title')}
        </Text>
        <LinkButton
          icon={UserPlus}
          label={t('visits.confirmation.next')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('NewCheckIn'))
          }
        />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: getTint(colors.primary),
  },
  // The padding balances the empty part of the link's touch target.
  texts: { alignItems: 'flex-start', paddingTop: spacing.md },
}));
