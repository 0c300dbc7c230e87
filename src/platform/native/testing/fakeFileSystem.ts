import type * as FileSystem from '@dr.pogodin/react-native-fs';

/** The content of each file by its path. */
export const storedFiles = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem() {
  storedFiles.clear();
  directories.clear();
}

export function readStoredFile(uri: string): string | undefined {
  return storedFiles.get(decodeURIComponent(uri.replace('file://', '')));
}

function findEntries(path: string): string[] {
  return [...storedFiles.keys(), ...directories].filter(
    entry => entry === path || entry.startsWith(`${path}/`),
  );
}

function storeFile(path: string, content: string) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  storedFiles.set(path, content);
}

/** Replaces react-native-fs. Like the library, it rejects for a missing file or directory. */
export const fakeFileSystem = {
  CachesDirectoryPath: '/app data/cache',
  ExternalDirectoryPath: '/external',
  exists: async path => findEntries(path).length > 0,
  mkdir: async path => {
    directories.add(path);
  },
  writeFile: async (path, content, encoding) =>
    storeFile(path, encoding === 'base64' ? `decoded ${content}` : content),
  moveFile: async (sourcePath, destinationPath) => {
    const content = storedFiles.get(sourcePath);
    if (content === undefined) {
      throw new Error(`ENOENT: ${sourcePath}`);
    }
    storeFile(destinationPath, content);
    storedFiles.delete(sourcePath);
  },
  unlink: jest.fn(async (path: string) => {
    const entries = findEntries(path);
    if (entries.length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    for (const entry of entries) {
      storedFiles.delete(entry);
      directories.delete(entry);
    }
  }),
} satisfies Partial<typeof FileSystem>;
