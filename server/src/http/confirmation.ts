import { createHash } from 'node:crypto';
import { conflict } from './errors';

// A preview comes with a `confirm` token that stands for its effect. A write that is sent with the
// token goes on only if it would still have that effect.

/** For an effect that is too long to hold at once. */
export function startToken() {
  const hash = createHash('sha256');
  return {
    add: (effect: unknown) => void hash.update(`${JSON.stringify(effect)}\n`),
    finish: () => hash.digest('base64url'),
  };
}

export function toPreview<Report extends object>(report: Report, effect: unknown) {
  const token = startToken();
  token.add(effect);
  return { ...report, confirm: token.finish() };
}

export function requireAsPreviewed(
  confirm: string | undefined,
  preview: () => { confirm?: string },
  message = 'The project has changed since this preview, so nothing was imported. Check the new preview.',
) {
  const fresh = confirm ? preview() : undefined;
  if (fresh && fresh.confirm !== confirm) throw conflict(message, fresh);
}
