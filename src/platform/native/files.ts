import {
  CachesDirectoryPath,
  exists,
  ExternalDirectoryPath,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import type { Files, LocalFile, SharedFile } from '../types';

/** Holds every file that an adapter returns or shares. Neither system backs it up. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/foyer`;

export const files: Files = {
  async appendToForm(form, field, { uri, name, type }) {
    if (!(await exists(convertUriToPath(uri)))) {
      throw new Error(`file ${uri} does not exist`);
    }
    form.append(field, { uri, name, type });
  },
  deleteFile: file => deletePath(convertUriToPath(file.uri)),
  async deleteTemporaryFiles() {
    await Promise.all([
      deletePath(TEMPORARY_DIRECTORY),
      deleteCameraOriginals(),
    ]);
  },
};

/** Moves a library's output, whose `uri` is a file URI or a path, and returns it with a file URI. */
export async function moveToTemporaryDirectory(
  file: LocalFile,
): Promise<LocalFile> {
  // Image on iOS appends ".png" to a path that has no extension.
  const extension = file.name.match(/\.\w+$/)?.[0] ?? '';
  const path = await prepareTemporaryPath(nanoid() + extension);
  await moveFile(convertUriToPath(file.uri), path);
  return { ...file, uri: convertPathToUri(path) };
}

/** Writes `file` under its own name and returns its file URI. */
export async function writeTemporaryFile(file: SharedFile): Promise<string> {
  const path = await prepareTemporaryPath(file.name);
  await writeFile(path, file.base64, 'base64');
  return convertPathToUri(path);
}

/** Deletes the full-size photos that react-native-image-crop-picker leaves on Android. */
export async function deleteCameraOriginals(): Promise<void> {
  if (Platform.OS === 'android') {
    await deletePath(`${ExternalDirectoryPath}/Pictures`);
  }
}

async function prepareTemporaryPath(name: string): Promise<string> {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${name}`;
}

// Sign-out deletes the directory while screens delete their files, so existence is checked last.
async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

// react-native-fs removes the scheme but does not decode percent-encoding.
function convertUriToPath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
