import type { Role } from '@quoin/contract/projects';
import type { Identity } from '../accessTokens';
import type { Connection } from '../db/sql';
import type { LogEnd } from '../log/end';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { forbidden, unauthorised } from './errors';

/** Who is asking, and about what. The query and the body have not been checked yet. */
export interface Applicant {
  user: Identity | undefined;
  params: unknown;
  query: unknown;
  body: unknown;
  /** The write is already stored, so it needs no more than a reader's role. */
  isRepeat?: boolean;
  /**
   * Starts the request again on a worker thread, by throwing. Call it on meeting a long record or
   * file. It does nothing on that thread, or once the request has stored something.
   */
  moveToThread(): void;
}

export interface AdmittedProject {
  id: string;
  role: Role;
  isReadOnly: boolean;
  logEnd: LogEnd;
}

export interface Caller {
  user?: Identity;
  project?: AdmittedProject;
}

/** A route's rule for who may call it. `admit` throws, or gives what it learnt of the caller. */
export interface Access<Admitted extends Caller = Caller> {
  needs: 'nothing' | 'account' | 'administrator' | Role;
  admit(services: Services, applicant: Applicant): Admitted | Promise<Admitted>;
  /** Runs a write in its transaction, and throws if the caller has lost the right meanwhile. */
  guard?<Result>(
    connection: Required<Connection>,
    caller: Admitted,
    write: () => Promise<Result>,
  ): Promise<Result>;
}

export function requireUser({ user }: Applicant) {
  if (!user) throw unauthorised();
  return user;
}

export function isAdministrator({ adminEmails }: Settings, { email }: Identity) {
  return adminEmails.includes(email);
}

export const anyone: Access = { needs: 'nothing', admit: () => ({}) };

export const signedIn: Access<{ user: Identity }> = {
  needs: 'account',
  admit: (_services, applicant) => ({ user: requireUser(applicant) }),
};

export const administrator: Access<{ user: Identity }> = {
  needs: 'administrator',
  admit({ settings }, applicant) {
    const user = requireUser(applicant);
    if (!isAdministrator(settings, user)) throw forbidden('Only administrators can do this.');
    return { user };
  },
};
