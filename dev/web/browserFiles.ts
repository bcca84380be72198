import type { Files } from '@/services/device/device';

const downloads: string[] = [];

function save(href: string, name: string) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** A file input stands in for the phone's files, and a download for the share sheet. */
export const browserFiles: Files = {
  pick: ({ multiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
      input.oncancel = input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map((file) => ({
            uri: URL.createObjectURL(file),
            name: file.name,
          })),
        );
      input.click();
    }),

  async share({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    downloads.push(href);
    save(href, name);
  },

  shareCopy: async (uri, name) => save(uri, name),

  async clearDownloads() {
    for (const href of downloads.splice(0)) URL.revokeObjectURL(href);
  },
};
