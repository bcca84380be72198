import { z } from 'zod';

/** What a queued decision of either kind says. */
export const verdictSchema = z.object({
  decision: z.enum(['accept', 'reject']),
  reason: z.string().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const VERBS = { accept: 'Accept', reject: 'Reject' } as const;

export function decisionBody({ decision, reason }: Verdict, baseVersion: number) {
  return decision === 'accept'
    ? { decision, reason, baseVersion }
    : { decision, reason: reason ?? '', baseVersion };
}
