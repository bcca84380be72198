import type { Response } from 'express';

type Content = { bytes: Uint8Array } | { path: string };

export type FileReply = Content & {
  /** Offers it as a download under this name, which may be a user's text. */
  name?: string;
};

const MAX_NAME_LENGTH = 120;

function safeFileName(name: string) {
  const [, stem = name, extension = ''] = /^(.*)(\.\w+)$/s.exec(name) ?? [];
  const plain = stem.replace(/[\p{C}\s<>:"/\\|?*]+/gu, ' ').trim();
  return [...plain].slice(0, MAX_NAME_LENGTH).join('') + extension;
}

export async function sendFile(response: Response, contentType: string, file: FileReply) {
  const headers = { 'Content-Type': contentType };
  if (file.name) response.attachment(safeFileName(file.name));
  if ('bytes' in file) {
    response.set(headers).send(file.bytes);
    return;
  }
  await new Promise<void>((resolve, reject) => {
    response.sendFile(file.path, { headers, dotfiles: 'allow' }, (error?: Error) => {
      // A caller who hangs up is no fault. A file that is missing is the server's.
      if (!error || response.destroyed) resolve();
      else reject(new Error(`A stored file cannot be sent: ${error.message}`));
    });
  });
}
