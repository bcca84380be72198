import sharp from 'sharp';
import { fileForm } from '../../dev/apiClient';

/** Grain compresses as badly as a real scene does, and no two calls give the same picture. */
export function grain(width: number, height: number, sigma = 30) {
  const noise = { type: 'gaussian', mean: 128, sigma } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export function plain(width: number, height: number, background = '#b4552d') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function photoForm(jpeg: string | Uint8Array, fields: Record<string, string> = {}) {
  return fileForm('photo.jpg', jpeg, {
    category: 'progress',
    caption: 'Pad F3 before the pour',
    takenAt: '2026-03-14T09:30:00.000Z',
    ...fields,
  });
}
