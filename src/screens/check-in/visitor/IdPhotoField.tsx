import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field, Icon, Notice, Text, Touchable } from '../../../components';
import { usePlatform } from '../../../platform/PlatformContext';
import type { PhotoResult } from '../../../platform/types';
import { createThemedStyles, sizes, spacing } from '../../../themes';
import { IdPhotoCard } from './IdPhotoCard';
import type { VisitorFormValues } from './visitorForm';

/** The optional ID photo. It owns the captured file, which it deletes on retake, on removal and on unmounting. */
export function IdPhotoField({ onOpenCamera }: { onOpenCamera?(): void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera, files } = usePlatform();
  const [cameraStatus, setCameraStatus] = useState<PhotoResult['status']>();
  const { field: newFile } = useController<VisitorFormValues, 'idPhotoFile'>({
    name: 'idPhotoFile',
  });
  const { field: storedPath, fieldState } = useController<
    VisitorFormValues,
    'idPhotoPath'
  >({ name: 'idPhotoPath' });

  // The form clones its values, so the effect depends on the file's fields and not on its identity.
  const { uri, name, type } = newFile.value ?? {};
  useEffect(
    () => () => {
      if (uri && name && type) {
        files.deleteFile({ uri, name, type });
      }
    },
    [files, name, type, uri],
  );

  async function capturePhoto() {
    Keyboard.dismiss();
    onOpenCamera?.();
    const result = await camera.capturePhoto();
    setCameraStatus(result.status);
    if (result.status === 'captured') {
      newFile.onChange(result.file);
    }
  }

  function removePhoto() {
    newFile.onChange(null);
    storedPath.onChange('');
  }

  return (
    <Field
      label={t('checkIn.photo.label')}
      isLabelHidden
      error={fieldState.error?.message}
    >
      {uri || storedPath.value ? (
        <IdPhotoCard
          localUri={uri}
          storedPath={storedPath.value}
          onRetake={capturePhoto}
          onRemove={removePhoto}
        />
      ) : (
        <Touchable radius="input" style={styles.button} onPress={capturePhoto}>
          <Icon icon={Camera} color="accentText" />
          <Text weight="medium">{t('checkIn.photo.add')}</Text>
        </Touchable>
      )}
      {cameraStatus === 'denied' || cameraStatus === 'unavailable' ? (
        <Notice
          icon={CameraOff}
          tone="warning"
          message={t(`checkIn.photo.${cameraStatus}`)}
        />
      ) : null}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
