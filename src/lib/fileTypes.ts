import { BUNDLE_SIGNATURE, BUNDLE_TYPE } from '@quoin/contract/tiles';

/** What the server sends as files, by extension, with the bytes that each begins with. */
export const FILE_TYPES = {
  pdf: {
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
    signature: [0x25, 0x50, 0x44, 0x46, 0x2d],
  },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
    signature: [0x50, 0x4b, 0x03, 0x04],
  },
  jpg: { mimeType: 'image/jpeg', uti: 'public.jpeg', signature: [0xff, 0xd8, 0xff] },
  tiles: { mimeType: BUNDLE_TYPE, uti: 'public.data', signature: BUNDLE_SIGNATURE },
  /** A document as it was sent, which can be anything. */
  bin: { mimeType: 'application/octet-stream', uti: 'public.data', signature: [] },
};

export type FileType = keyof typeof FILE_TYPES;

export function isFileOfType(bytes: Uint8Array, type: FileType) {
  return FILE_TYPES[type].signature.every((byte, index) => bytes[index] === byte);
}

/** At four bytes a character, this stays within the 255 bytes that file systems allow. */
const LONGEST_STEM = 60;
const KEPT_ENDING = 15;

/** A name that any file system takes. A long title loses its middle, as its end tells revisions apart. */
export function fileName(title: string, extension: string) {
  const stem = [
    ...title.replace(/[\s\0-\x1f\x7f/\\:*?"<>|%#[\]{}^`]+/g, ' ').replace(/^[ .]+|[ .]+$/g, ''),
  ];
  if (stem.length > LONGEST_STEM) {
    stem.splice(LONGEST_STEM - KEPT_ENDING - 1, stem.length - LONGEST_STEM + 1, '…');
  }
  return `${stem.join('') || 'Quoin'}.${extension}`;
}
