import Share from 'react-native-share';
import { files } from './files';
import { sharing } from './sharing';
import { resetFileSystem, storedFiles } from './testing/fakeFileSystem';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/fakeFileSystem').fakeFileSystem,
);

const FILE = { name: 'visits.csv', type: 'text/csv', base64: 'YSxi' };

beforeEach(() => {
  resetFileSystem();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
});

test('shares text as the message', async () => {
  await sharing.shareText('3 inside');

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: '3 inside' }),
  );
});

test('shares a file under its name and type', async () => {
  await sharing.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/^file:.+\/visits\.csv$/),
      type: 'text/csv',
    }),
  );
});

test('keeps the decoded file for the receiving app', async () => {
  await sharing.shareFile(FILE);

  expect([...storedFiles.values()]).toEqual(['decoded YSxi']);
});

test('stores the shared file among the temporary files', async () => {
  await sharing.shareFile(FILE);

  await files.deleteTemporaryFiles();

  expect(storedFiles.size).toBe(0);
});

test.each([
  ['shareText', () => sharing.shareText('3 inside')],
  ['shareFile', () => sharing.shareFile(FILE)],
])(
  '%s resolves when the user dismisses the sheet',
  async (_name, shareContent) => {
    jest
      .mocked(Share.open)
      .mockImplementation(async ({ failOnCancel = true }) => {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return { success: false, dismissedAction: true, message: '' };
      });

    await expect(shareContent()).resolves.toBeUndefined();
  },
);
