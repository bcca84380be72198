import { z } from 'zod';
import { blankable, pageQuerySchema, timeSchema } from './common';
import { recordRefSchema } from './recordRef';

/** How many of a project's latest deeds its feed carries. */
export const DEEDS_IN_FEED = 200;

/** What one write did. */
export const deedSchema = z.object({
  /** Counts from 1 in each project. */
  number: z.int(),
  at: timeSchema,
  /** Both are null for what the server did by itself. */
  byId: z.string().nullable(),
  byName: z.string().nullable(),
  /** Follows the name: "accepted bill row 2.14". */
  text: z.string(),
  /** The note or reason that came with it, or a photo's caption as it is now. */
  remark: z.string().nullable(),
  /** What it was done to, which may have gone since. */
  record: recordRefSchema.nullable(),
});
export type Deed = z.infer<typeof deedSchema>;

const BEFORE_MESSAGE = 'before must be the number of a deed.';

export const deedsQuerySchema = pageQuerySchema.extend({
  /** Leaves only the deeds with a lower number. */
  before: blankable(z.coerce.number(BEFORE_MESSAGE).int(BEFORE_MESSAGE).min(1, BEFORE_MESSAGE)),
});
export type DeedsQuery = z.infer<typeof deedsQuerySchema>;

const SEEN_MESSAGE = 'number must be that of the latest deed that was on screen.';

export const deedsSeenSchema = z.object({ number: z.int32(SEEN_MESSAGE).min(0, SEEN_MESSAGE) });

export const seenBeforeSchema = z.object({
  /** The latest deed that the user had seen until now, on any phone or in the office. */
  seenBefore: z.int(),
});

/** One line of "What changed". */
export interface ToldDeed extends Deed {
  /** "You", or a name. */
  who: string;
  /** How often it was done in a row. The rest is of the last time. */
  times: number;
  isNew: boolean;
}

/** The same deed after a longer pause is told apart. */
const LONGEST_PAUSE_MS = 30 * 60_000;

function isRepeatOf(later: Deed, { byId, text, remark, record, at }: Deed) {
  const isSame = later.byId === byId && later.text === text && later.remark === remark;
  const pause = Date.parse(later.at) - Date.parse(at);
  return isSame && later.record?.id === record?.id && pause <= LONGEST_PAUSE_MS;
}

/** Deeds as one reader is told them. Their own are no news, and forty marks on a page are one line. */
export function tellDeeds(newestFirst: readonly Deed[], reader: { id: string; seen: number }) {
  const told: ToldDeed[] = [];
  newestFirst.forEach((deed, place) => {
    const isOwn = deed.byId === reader.id;
    const isNew = !isOwn && deed.number > reader.seen;
    const last = told.at(-1);
    if (last?.isNew === isNew && isRepeatOf(newestFirst[place - 1]!, deed)) last.times++;
    else told.push({ ...deed, who: isOwn ? 'You' : (deed.byName ?? 'Quoin'), times: 1, isNew });
  });
  return told;
}
