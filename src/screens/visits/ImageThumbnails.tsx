import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { Icon, Row, Sheet, Text, Touchable } from '../../components';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { useGetImageQuery } from '../../services/api/filesApi';
import { createThemedStyles, radii, spacing, useTheme } from '../../themes';

interface ImageThumbnailsProps {
  signaturePath?: string;
  idPhotoPath?: string;
}

/** Uploaded images side by side. A tap enlarges one. */
export function ImageThumbnails({
  signaturePath,
  idPhotoPath,
}: ImageThumbnailsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {signaturePath ? (
        <Thumbnail kind="signature" path={signaturePath} />
      ) : null}
      {idPhotoPath ? <Thumbnail kind="idPhoto" path={idPhotoPath} /> : null}
    </View>
  );
}

interface ThumbnailProps {
  kind: 'signature' | 'idPhoto';
  path: string;
}

function Thumbnail({ kind, path }: ThumbnailProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { currentData: uri, isError, refetch } = useGetImageQuery(path);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = t(`visits.images.${kind}`);
  const isSignature = kind === 'signature';

  if (!uri) {
    return (
      <ThumbnailPlaceholder label={label} isError={isError} onRetry={refetch} />
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('visits.images.enlarge', { label })}
        style={styles.card}
        onPress={() => setIsEnlarged(true)}
      >
        <Image
          source={{ uri }}
          resizeMode={isSignature ? 'contain' : 'cover'}
          style={styles.thumbnail}
        />
        <Row style={styles.caption}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Icon icon={Maximize} color="textSecondary" size={14} />
        </Row>
      </Touchable>
      {isEnlarged ? (
        <Sheet title={label} onClose={() => setIsEnlarged(false)}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={[
              styles.enlarged,
              isSignature ? styles.enlargedSignature : styles.enlargedPhoto,
            ]}
          />
        </Sheet>
      ) : null}
    </>
  );
}

interface ThumbnailPlaceholderProps {
  label: string;
  isError: boolean;
  onRetry(): void;
}

function ThumbnailPlaceholder({
  label,
  isError,
  onRetry,
}: ThumbnailPlaceholderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const cardStyle = [styles.card, styles.placeholder];
  const renderTexts = (message: string) => (
    <>
      <Text variant="label" align="center">
        {label}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </>
  );

  if (!isOnline) {
    return (
      <View accessible style={cardStyle}>
        <Icon icon={WifiOff} color="warning" />
        {renderTexts(t('visits.images.offline'))}
      </View>
    );
  }
  if (isError) {
    return (
      <Touchable style={cardStyle} onPress={onRetry}>
        <Icon icon={ImageOff} color="error" />
        {renderTexts(t('visits.images.failed'))}
      </Touchable>
    );
  }
  return (
    <View accessible style={cardStyle}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      {renderTexts(t('common.loading'))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  thumbnail: { height: 104, backgroundColor: colors.paper },
  caption: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 140,
    padding: spacing.md,
  },
  enlarged: { width: '100%', borderRadius: radii.card },
  enlargedSignature: { aspectRatio: 3 / 2, backgroundColor: colors.paper },
  enlargedPhoto: { aspectRatio: 3 / 4, backgroundColor: colors.surface },
}));
