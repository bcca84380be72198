import { parseISO } from 'date-fns/parseISO';
import type { PickedImage } from '@/services/device/camera';

const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d/;

/**
 * When the camera says that it took a photo, or else `now`. Android passes on no zone, and a time
 * without one is read in the phone's own.
 */
export function takenAtOf(exif: PickedImage['exif'], now: number) {
  const [, year, month, day, time] = EXIF_TIME.exec(String(exif?.DateTimeOriginal)) ?? [];
  const [offset = ''] = EXIF_OFFSET.exec(String(exif?.OffsetTimeOriginal)) ?? [];
  const stated = time ? parseISO(`${year}-${month}-${day}T${time}${offset}`).getTime() : NaN;
  return new Date(stated > 0 && stated < now ? stated : now).toISOString();
}
