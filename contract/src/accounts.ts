import { z } from 'zod';
import { textField } from './common';

/** Where the hosted sign-in page sends the phone back to. */
export const APP_REDIRECT_URI = 'quoin://auth';

const EMAIL_MESSAGE = 'Email must be an address such as name@firm.com.';

/** Addresses compare without letter case, so they are kept in lower case. */
export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const MAX_NAME_LENGTH = 120;

export const nameChangeSchema = z.object({
  displayName: textField('Name', { max: MAX_NAME_LENGTH }),
});

export const tokenRequestSchema = z.object({
  code: z.string('code is required.').max(200, 'code is too long.'),
  codeVerifier: z.string('codeVerifier is required.').max(128, 'codeVerifier is too long.'),
});

export const refreshRequestSchema = z.object({
  refreshToken: z.string('refreshToken is required.').max(2000, 'refreshToken is too long.'),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  /** Seconds until the access token expires. */
  expiresIn: z.number(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;
