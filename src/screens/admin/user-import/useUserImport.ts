import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { usePlatform } from '../../../platform/PlatformContext';
import type { LocalFile } from '../../../platform/types';
import type { Schemas } from '../../../services/api/types';
import { useImportUsersMutation } from '../../../services/api/usersApi';
import { formatFileErrors } from './importErrors';

/** Picks a file, previews it with a dry run and applies it. The picked copy is deleted when it is replaced, and on unmount. */
export function useUserImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { documentPicker, files } = usePlatform();
  const [importUsers] = useImportUsersMutation();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [preview, setPreview] = useState<Schemas['ImportResult'] | null>(null);
  const [fileErrors, setFileErrors] = useState<string[]>([]);

  useEffect(
    () => () => {
      if (file) {
        files.deleteFile(file);
      }
    },
    [file, files],
  );

  const { runWrite: uploadFile, isWriting: isUploading } = useWrite({
    write: (upload: { file: LocalFile; dryRun: boolean }) =>
      importUsers(upload).unwrap(),
    onSuccess: result => {
      if (result.applied) {
        showToast({
          kind: 'success',
          message: t('admin.import.done', {
            count: result.newCount + result.changedCount,
          }),
        });
        navigation.goBack();
      } else {
        setPreview(result);
      }
    },
    handleError: error => {
      const messages = formatFileErrors(error);
      if (messages.length === 0) {
        return false;
      }
      setPreview(null);
      setFileErrors(messages);
      return true;
    },
  });

  async function pickFile() {
    try {
      const pickedFile = await documentPicker.pickSpreadsheet();
      if (pickedFile) {
        setFile(pickedFile);
        setPreview(null);
        setFileErrors([]);
        uploadFile({ file: pickedFile, dryRun: true });
      }
    } catch {
      showToast({ kind: 'error', message: t('admin.import.pickFailed') });
    }
  }

  function applyImport() {
    if (file) {
      uploadFile({ file, dryRun: false });
    }
  }

  return {
    fileName: file?.name ?? '',
    preview,
    fileErrors,
    isUploading,
    pickFile,
    applyImport,
  };
}
