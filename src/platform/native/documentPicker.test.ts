import {
  errorCodes,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';
import { createNativeError } from './testing/createNativeError';
import {
  readStoredFile,
  resetFileSystem,
  storedFiles,
} from './testing/fakeFileSystem';

jest.mock('@react-native-documents/picker', () => {
  // The library requires its native module at import.
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/fakeFileSystem').fakeFileSystem,
);

const DOCUMENT: DocumentPickerResponse = {
  uri: 'content://documents/1',
  name: 'Staff list.csv',
  type: 'text/csv',
  nativeType: 'text/csv',
  size: 100,
  error: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

beforeEach(() => {
  resetFileSystem();
  storedFiles.set('/copies/Staff list.csv', 'rows');
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      status: 'success',
      sourceUri: DOCUMENT.uri,
      localUri: 'file:///copies/Staff%20list.csv',
    },
  ]);
});

test('returns a copy of the document', async () => {
  const file = await documentPicker.pickSpreadsheet();

  expect(file).toMatchObject({ name: 'Staff list.csv', type: 'text/csv' });
  expect(file && readStoredFile(file.uri)).toBe('rows');
});

test('supplies a name and a type when the provider reports neither', async () => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ ...DOCUMENT, name: null, type: null }]);

  expect(await documentPicker.pickSpreadsheet()).toMatchObject({
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

test('returns null when the user cancels', async () => {
  jest
    .mocked(pick)
    .mockRejectedValue(createNativeError(errorCodes.OPERATION_CANCELED));

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('rejects when the picker fails', async () => {
  const error = createNativeError(errorCodes.UNABLE_TO_OPEN_FILE_TYPE);
  jest.mocked(pick).mockRejectedValue(error);

  await expect(documentPicker.pickSpreadsheet()).rejects.toBe(error);
});

test('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'error', sourceUri: DOCUMENT.uri, copyError: 'ENOSPC' },
    ]);

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('ENOSPC');
});
