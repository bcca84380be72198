import type { Files } from '@/services/device/device';

const downloads: string[] = [];

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  async share({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  async clearDownloads() {
    for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
  },
};
