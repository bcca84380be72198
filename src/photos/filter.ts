import { categorySchema, defectSchema, type Attachment } from '@quoin/contract/attachments';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { format } from 'date-fns/format';
import { z } from 'zod';

export const photoFilterSchema = z
  .object({
    search: z.string(),
    category: categorySchema,
    defect: defectSchema,
    /** A user's id. */
    author: z.string(),
    /** The first and last day, in the phone's zone. */
    from: z.iso.date(),
    to: z.iso.date(),
    /** A record's id. */
    linkedTo: z.string(),
  })
  .partial();
export type PhotoFilter = z.infer<typeof photoFilterSchema>;

type Filtered = Pick<
  Attachment,
  'caption' | 'category' | 'defect' | 'uploadedBy' | 'takenAt' | 'links'
>;

export const dayOf = ({ takenAt }: Filtered) => format(new Date(takenAt), 'yyyy-MM-dd');

export function passes(photo: Filtered, filter: PhotoFilter) {
  const { search, category, defect, author, from, to, linkedTo } = filter;
  return (
    (!category || photo.category === category) &&
    (!defect || photo.defect === defect) &&
    (!author || photo.uploadedBy === author) &&
    (!linkedTo || photo.links.some(({ id }) => id === linkedTo)) &&
    (!from || dayOf(photo) >= from) &&
    (!to || dayOf(photo) <= to) &&
    (!search || matchesSearch(photo.caption, search))
  );
}
