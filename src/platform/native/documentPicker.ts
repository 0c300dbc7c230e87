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
      const [document] = await pick({ type: SPREADSHEET_TYPES.flat() });
      return await copyDocument(document);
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
  document: DocumentPickerResponse,
): Promise<LocalFile> {
  const name = document.name ?? 'spreadsheet';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying ${document.uri} failed: ${copy.copyError}`);
  }
  return moveToTemporaryDirectory({
    uri: copy.localUri,
    name,
    // Android refuses to upload a file part without a content type.
    type: document.type ?? 'application/octet-stream',
  });
}
