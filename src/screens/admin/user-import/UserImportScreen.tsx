import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DoorwayIllustration,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { ColumnGuide } from './ColumnGuide';
import { ImportPreview } from './ImportPreview';
import { useUserImport } from './useUserImport';

export function UserImportScreen() {
  const { t } = useTranslation();
  const { fileName, preview, fileErrors, isUploading, pickFile, applyImport } =
    useUserImport();
  const importCount =
    preview?.invalidCount === 0 ? preview.newCount + preview.changedCount : 0;
  const isRefused = fileErrors.length > 0;
  const action =
    importCount > 0
      ? {
          label: t('admin.import.apply', { count: importCount }),
          onPress: applyImport,
        }
      : {
          icon: FileUp,
          label: t(
            preview || isRefused
              ? 'admin.import.pickAnother'
              : 'admin.import.pick',
          ),
          onPress: pickFile,
        };

  return (
    <Screen
      header={<ScreenHeader title={t('admin.import.title')} />}
      footer={<Button isLoading={isUploading} requiresConnection {...action} />}
    >
      {preview ? (
        <ImportPreview fileName={fileName} preview={preview} />
      ) : (
        // The key scrolls back to the top, where a file's errors appear.
        <ScrollContent key={fileErrors.length}>
          <IllustratedHeading
            title={t(
              isRefused
                ? 'admin.import.refusedHeading'
                : 'admin.import.heading',
            )}
            subtitle={isRefused ? fileName : t('admin.import.subtitle')}
          >
            <DoorwayIllustration
              icon={FileSpreadsheet}
              tone={isRefused ? 'error' : 'accentText'}
            />
          </IllustratedHeading>
          {fileErrors.map(message => (
            <Notice
              key={message}
              icon={CircleAlert}
              tone="error"
              message={message}
            />
          ))}
          <ColumnGuide />
        </ScrollContent>
      )}
    </Screen>
  );
}
