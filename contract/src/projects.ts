import { z } from 'zod';
import { emailField, MAX_NAME_LENGTH } from './accounts';
import { nationalChoicesSchema } from './calcTypes';
import { blankable, idField, pageQuerySchema, textField, timeSchema } from './common';

/** Lowest first: each role can do all that the one before it can. */
export const ROLES = ['viewer', 'editor', 'approver'] as const;
export const roleSchema = z.enum(ROLES, 'Role must be viewer, editor or approver.');
export type Role = z.infer<typeof roleSchema>;

export function hasRole(role: Role, needed: Role) {
  return ROLES.indexOf(role) >= ROLES.indexOf(needed);
}

/** Why `role` may not act, in the words that both a disabled button and a 403 use. */
export function roleRefusal(role: Role, needed: Role) {
  if (hasRole(role, needed)) return undefined;
  const who = needed === 'approver' ? 'approvers' : 'editors and approvers';
  return `Only ${who} can do this. Your role in this project is ${role}.`;
}

const CURRENCY_MESSAGE = 'Currency must be a three-letter ISO 4217 code such as GBP.';

/** A currency cannot be changed later, so a slip such as GPB is caught. Hermes cannot run this. */
function isCurrency(code: string) {
  return Boolean(new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' }).of(code));
}

export const currencyField = z
  .string(CURRENCY_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, { error: CURRENCY_MESSAGE, abort: true })
  .refine(isCurrency, CURRENCY_MESSAGE);

export const projectSchema = z.object({
  id: z.string(),
  code: z.string(),
  name: z.string(),
  currency: z.string(),
  costBookId: z.string().nullable(),
  /** Where new calculations start. With none, each starts from its type's defaults. */
  nationalChoices: nationalChoicesSchema.nullable().default(null),
  myRole: roleSchema,
  updatedAt: timeSchema,
  /** An archived project can be read and not changed. */
  archivedAt: timeSchema.nullable().default(null),
});
export type Project = z.infer<typeof projectSchema>;

export const projectsQuerySchema = pageQuerySchema.extend({
  /** Left out, the list holds both sorts. */
  archived: blankable(z.stringbool('archived must be true or false.')),
});
export type ProjectsQuery = z.infer<typeof projectsQuerySchema>;

export const PROJECT_ARCHIVED = {
  code: 'project_archived',
  message:
    'This project is archived, so it cannot be changed. An approver can restore it on the web.',
};

export const newProjectSchema = z.object({
  code: textField('Project code', { max: 60 }),
  name: textField('Project name', { max: 200 }),
  currency: currencyField,
  costBookId: idField('The cost book id').nullish(),
});
export type NewProject = z.infer<typeof newProjectSchema>;

export const projectChangeSchema = newProjectSchema
  .pick({ name: true, costBookId: true })
  .partial();
export type ProjectChange = z.infer<typeof projectChangeSchema>;

export const memberSchema = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberRequestSchema = z.object({
  email: emailField,
  role: roleSchema,
  displayName: textField('Name', { min: 0, max: MAX_NAME_LENGTH }).nullish(),
  /** The role that the caller saw, or null for none. If given, any other gets a 409. */
  baseRole: roleSchema.nullish(),
});
export type MemberRequest = z.infer<typeof memberRequestSchema>;

export const projectApproversSchema = projectSchema
  .pick({ id: true, code: true, name: true, archivedAt: true })
  .extend({ approvers: z.array(memberSchema) });
export type ProjectApprovers = z.infer<typeof projectApproversSchema>;

export const appointmentSchema = memberRequestSchema
  .pick({ email: true, displayName: true })
  .extend({
    /** The user id of an approver who leaves the project. */
    replaces: blankable(idField('replaces')),
  });
export type Appointment = z.infer<typeof appointmentSchema>;
