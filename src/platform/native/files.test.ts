import { Platform } from 'react-native';
import { files, moveToTemporaryDirectory } from './files';
import {
  fakeFileSystem,
  readStoredFile,
  resetFileSystem,
  storedFiles,
} from './testing/fakeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/fakeFileSystem').fakeFileSystem,
);

beforeEach(resetFileSystem);

function createTemporaryFile(uri = '/tmp/ID photo.jpg') {
  storedFiles.set('/tmp/ID photo.jpg', 'photo');
  return moveToTemporaryDirectory({
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
}

describe('moveToTemporaryDirectory', () => {
  test.each(['/tmp/ID photo.jpg', 'file:///tmp/ID%20photo.jpg'])(
    'moves the file at %s',
    async uri => {
      const file = await createTemporaryFile(uri);

      expect(readStoredFile(file.uri)).toBe('photo');
      expect(storedFiles.size).toBe(1);
    },
  );

  test('returns an encoded file URI with the extension', async () => {
    const file = await createTemporaryFile();

    expect(file.uri).toMatch(/^file:\/\/\/app%20data\/cache\/.+\.jpg$/);
  });

  test('keeps two files that have the same name', async () => {
    await createTemporaryFile();
    await createTemporaryFile();

    expect(storedFiles.size).toBe(2);
  });
});

describe('appendToForm', () => {
  test('appends the URI, name and type', async () => {
    const file = await createTemporaryFile();
    const form = new FormData();
    const append = jest.spyOn(form, 'append');

    await files.appendToForm(form, 'file', file);

    expect(append).toHaveBeenCalledWith('file', file);
  });

  test('rejects when the file does not exist', async () => {
    const file = await createTemporaryFile();
    storedFiles.clear();

    await expect(
      files.appendToForm(new FormData(), 'file', file),
    ).rejects.toThrow('does not exist');
  });
});

describe('deleteFile', () => {
  test('deletes the file', async () => {
    await files.deleteFile(await createTemporaryFile());

    expect(storedFiles.size).toBe(0);
  });

  test('resolves when the file does not exist', async () => {
    const file = await createTemporaryFile();
    storedFiles.clear();

    await expect(files.deleteFile(file)).resolves.toBeUndefined();
  });

  test('rejects when the file remains', async () => {
    const file = await createTemporaryFile();
    fakeFileSystem.unlink.mockRejectedValueOnce(new Error('EACCES'));

    await expect(files.deleteFile(file)).rejects.toThrow('EACCES');
  });
});

describe('deleteTemporaryFiles', () => {
  test("deletes only the adapters' files from the cache", async () => {
    await createTemporaryFile();
    storedFiles.set('/app data/cache/other', 'other');

    await files.deleteTemporaryFiles();

    expect([...storedFiles.values()]).toEqual(['other']);
  });

  test('deletes the photo of an interrupted capture on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    storedFiles.set('/external/Pictures/original.jpg', 'original');

    await files.deleteTemporaryFiles();

    expect(storedFiles.size).toBe(0);
  });
});
