import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { Files } from './device';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** The file stays afterwards: on Android the receiving app reads it after the sheet has closed. */
function download(name: string) {
  downloads().create({ idempotent: true, intermediates: true });
  return new File(downloads(), name);
}

export const expoFiles: Files = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },

  async share({ name, mimeType, uti, bytes }) {
    const file = download(name);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },

  async shareCopy(uri, name) {
    const file = download(name);
    await new File(uri).copy(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { dialogTitle: name });
  },

  async clearDownloads() {
    const folder = downloads();
    if (folder.exists) folder.delete();
  },
};
