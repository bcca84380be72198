import { logDeed, type Write } from '../log/notes';

/** The type of record that a change to a project's team is about. */
export const MEMBER = 'member';

export function logTeamDeed(write: Write, userId: string, deed: string) {
  logDeed(write, deed, { type: MEMBER, id: userId });
}
