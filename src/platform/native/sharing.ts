import Share from 'react-native-share';
import type { Sharing } from '../types';
import { writeTemporaryFile } from './files';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  // On Android the receiving app reads the file after Share.open resolves,
  // so the file remains until Files.deleteTemporaryFiles.
  async shareFile(file) {
    const url = await writeTemporaryFile(file);
    await Share.open({ url, type: file.type, failOnCancel: false });
  },
};
