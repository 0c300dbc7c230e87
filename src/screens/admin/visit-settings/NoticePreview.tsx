import Signature from 'lucide-react-native/icons/signature';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Field, Icon, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../themes';

/** The notice as a visitor sees it, above a picture of the signature pad. */
export function NoticePreview({
  control,
}: {
  control: Control<{ text: string }>;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = useWatch({ control, name: 'text' }).trim();
  return (
    <Field label={t('admin.notice.preview')}>
      <Card style={styles.card}>
        {text ? <Text variant="caption">{text}</Text> : null}
        <View style={styles.pad}>
          <Icon icon={Signature} color="ink" size={48} />
        </View>
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  pad: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radii.input,
    backgroundColor: colors.paper,
  },
}));
