import { skipToken } from '@reduxjs/toolkit/query';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, Text } from '../../../components';
import { useGetImageQuery } from '../../../services/api/filesApi';
import { InlineQueryStatus } from '../InlineQueryStatus';

const PREVIEW_HEIGHT = 160;

interface IdPhotoCardProps {
  /** A photo that is not saved yet. It takes precedence over `storedPath`. */
  localUri: string | undefined;
  storedPath: string;
  onRetake(): void;
  onRemove(): void;
}

export function IdPhotoCard({
  localUri,
  storedPath,
  onRetake,
  onRemove,
}: IdPhotoCardProps) {
  const { t } = useTranslation();
  const imageQuery = useGetImageQuery(localUri ? skipToken : storedPath, {
    refetchOnMountOrArgChange: false,
  });
  const uri = localUri ?? imageQuery.currentData;
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <Text variant="label">{t('checkIn.photo.label')}</Text>
        </Column>
        <IconButton
          icon={Camera}
          color="accentText"
          accessibilityLabel={t('checkIn.photo.retake')}
          onPress={onRetake}
        />
        <IconButton
          icon={Trash}
          color="error"
          accessibilityLabel={t('checkIn.photo.remove')}
          onPress={onRemove}
        />
      </Row>
      {uri ? (
        <Image
          accessible
          aria-label={t('checkIn.photo.label')}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <InlineQueryStatus
          query={imageQuery}
          skeletonHeight={PREVIEW_HEIGHT}
          errorMessage={t('checkIn.photo.loadFailed')}
          offlineMessage={t('checkIn.photo.offline')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  image: { height: PREVIEW_HEIGHT },
});
