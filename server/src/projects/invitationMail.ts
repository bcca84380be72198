import type { Member, Role } from '@quoin/contract/projects';
import type { Identity } from '../accessTokens';
import type { Mail } from '../mail/mailer';
import type { Settings } from '../settings';
import type { Project } from './models';

const ROLE_SENTENCES: Record<Role, string> = {
  viewer: 'As a viewer you can read everything in it.',
  editor: 'As an editor you can revise calculations, price estimates and add photos.',
  approver: 'As an approver you can edit its work, and decide bills and quotations.',
};

export function invitationMail(
  { publicUrl, appDownloadUrl }: Settings,
  inviter: Identity,
  project: Project,
  { email, displayName, role }: Member,
): Mail {
  const paragraphs = [
    `Hello ${displayName},`,
    `${inviter.email} has added you to ${project.name} in Quoin. ${ROLE_SENTENCES[role]}`,
    `On the web, the project is at ${publicUrl}/office/projects/${project.id}`,
    appDownloadUrl
      ? `For your phone, get the Quoin app from ${appDownloadUrl}`
      : `For your phone, ask ${inviter.email} for your firm’s Quoin app.`,
    `In either, sign in as ${email}. There is no password: you are mailed a code.`,
  ];
  return {
    to: email,
    subject: `You are invited to ${project.name} in Quoin`,
    text: paragraphs.join('\n\n'),
  };
}
