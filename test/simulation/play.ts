import type { Workspace } from '@/sync/workspace';
import type { WriteKind } from '@/sync/writeKind';
import type { Phone } from '../core/support/phone';
import type { Team } from '../support/testServer';

export interface Turn {
  /** The history's choice among these, or undefined if there are none. */
  choose<Option>(options: readonly Option[]): Option | undefined;
  /** No other turn of this history has it, so a value made from it tells who set it. */
  serial: number;
}

/** A user's turn. Like a screen, it may read only what the phone holds. */
export interface UserTurn extends Turn {
  phone: Phone;
  workspace: Workspace;
  submit(kind: WriteKind, baseVersion: number, payload: object): Promise<unknown>;
  /** Call it before writing. If the server ever stores this turn's write, `check` gets the reply. */
  onceStored(check: (reply: any) => unknown): void;
}

/** What one area adds to a history. */
export interface Play {
  /** A way for a user to make each of the area's kinds of write. */
  writes: Record<string, (turn: UserTurn) => Promise<unknown>>;
  /** What others do meanwhile, straight on the server. A refusal is no fault. */
  rivals: Record<string, (turn: Turn) => Promise<unknown>>;
  /** Runs once every queue is empty. */
  checkAtEnd?(): Promise<unknown>;
}

/** Puts the area's records into a new project. Keep it small: it runs for every history. */
export type SetUp = (team: Team) => Promise<Play>;
