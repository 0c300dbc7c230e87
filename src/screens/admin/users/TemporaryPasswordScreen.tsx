import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DetailRow,
  DoorwayIllustration,
  ListCard,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  TimeZoneNote,
  useToast,
} from '../../../components';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles, spacing } from '../../../themes';

/** Shows a temporary password once. It is never written to the phone's storage. */
export function TemporaryPasswordScreen({
  navigation,
  route,
}: ScreenProps<'TemporaryPassword'>) {
  const { displayName, email, temporaryPassword, temporaryPasswordExpiresAt } =
    route.params.user;
  const styles = useStyles();
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const showToast = useToast();
  const expiry = useFormatters().formatTimestamp(temporaryPasswordExpiresAt);

  const sharePassword = () =>
    sharing
      .shareText(
        t('admin.temporaryPassword.sharedText', {
          email,
          password: temporaryPassword,
          expiry,
        }),
      )
      .catch(() =>
        showToast({
          kind: 'error',
          message: t('admin.temporaryPassword.shareFailed'),
        }),
      );

  return (
    <Screen
      header={<ScreenHeader title={t('auth.password.temporary')} />}
      footer={
        <Row gap="sm" wrap>
          <Button
            variant="secondary"
            label={t('common.actions.done')}
            fill
            onPress={navigation.goBack}
          />
          <Button
            icon={Share2}
            label={t('admin.temporaryPassword.share')}
            fill
            onPress={sharePassword}
          />
        </Row>
      }
    >
      <TimeZoneNote />
      <ScrollContent>
        <IllustratedHeading
          title={displayName}
          subtitle={t('admin.temporaryPassword.subtitle')}
        >
          <DoorwayIllustration icon={KeyRound} tone="accentText" />
        </IllustratedHeading>
        <Card style={styles.passwordCard}>
          <Text
            variant="title"
            color="onPrimary"
            align="center"
            selectable
            style={styles.password}
          >
            {temporaryPassword}
          </Text>
        </Card>
        <ListCard>
          <DetailRow icon={Mail} label={t('admin.users.email')} value={email} />
          <DetailRow
            icon={Clock}
            label={t('admin.temporaryPassword.expiry')}
            value={expiry}
          />
        </ListCard>
        <Notice
          icon={EyeOff}
          tone="warning"
          message={t('admin.temporaryPassword.shownOnce')}
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  passwordCard: {
    paddingVertical: spacing.xl,
    backgroundColor: colors.primary,
  },
  password: { letterSpacing: 2 },
}));
