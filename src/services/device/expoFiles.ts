import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { Files } from './device';

const downloads = () => new Directory(Paths.cache, 'downloads');

export const expoFiles: Files = {
  // The file stays afterwards: on Android the receiving app reads it after the sheet has closed.
  async share({ name, mimeType, uti, bytes }) {
    const folder = downloads();
    folder.create({ idempotent: true, intermediates: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },

  async clearDownloads() {
    const folder = downloads();
    if (folder.exists) folder.delete();
  },
};
