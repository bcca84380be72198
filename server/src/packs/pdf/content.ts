import type { CalcRevision, ChangesSince } from '@quoin/contract/calculations';
import type { Pack } from '@quoin/contract/packs';
import type { Project } from '@quoin/contract/projects';
import type { ReportPhoto } from '../../calculations/report/photos';
import type { Letterhead } from '../../pdf/letterhead';

export type Entry = Pack['revisions'][number] & {
  /** In the pack, from 1. */
  place: number;
  revision: CalcRevision;
  photos: ReportPhoto[];
  /** The revision that the earlier issue held, if that was another, and how this differs. */
  previous?: CalcRevision;
  changes?: ChangesSince;
  /** Of the revisions between those two, oldest first. */
  notesBetween: string[];
};

export interface PackContent {
  firm: Letterhead;
  project: Project;
  pack: Pack;
  /** Oldest first. */
  earlierIssues: Pack[];
  entries: Entry[];
}
