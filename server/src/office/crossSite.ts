import type { RequestHandler } from 'express';
import { hashSecret } from '../auth/secrets';
import { forbidden } from '../http/errors';
import type { Settings } from '../settings';

/** Refuses, before its body is read, any post that a browser says came from another origin. */
export function refuseCrossSitePosts({ publicUrl }: Settings): RequestHandler {
  const publicOrigin = new URL(publicUrl).origin;
  return (request, _response, next) => {
    const site = request.get('Sec-Fetch-Site');
    const origin = request.get('Origin');
    const isOwn = site
      ? site === 'same-origin' || site === 'none'
      : !origin || [publicOrigin, `${request.protocol}://${request.host}`].includes(origin);
    if (request.method === 'POST' && !isOwn) {
      throw forbidden('That form was sent from another site, so nothing was done.');
    }
    next();
  };
}

/** The second guard, which holds where a browser or a proxy drops those headers. */
export function isFormToken(expected: string, sent = '') {
  return hashSecret(sent) === hashSecret(expected);
}
