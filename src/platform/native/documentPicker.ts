import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, LocalFile } from '../types';
import { moveToTemporaryDirectory } from './files';

// Some Android document providers report a CSV file as plain text or as XLS.
const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xls, types.xlsx];

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [pickedFile] = await pick({ type: SPREADSHEET_TYPES.flat() });
      return await copyDocument(pickedFile);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

async function copyDocument(
  pickedFile: DocumentPickerResponse,
): Promise<LocalFile> {
  const name = pickedFile.name ?? 'spreadsheet';
  const [copy] = await keepLocalCopy({
    files: [{ uri: pickedFile.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying ${pickedFile.uri} failed: ${copy.copyError}`);
  }
  return moveToTemporaryDirectory({
    uri: copy.localUri,
    name,
    // Android refuses to upload a file part without a content type.
    type: pickedFile.type ?? 'application/octet-stream',
  });
}
