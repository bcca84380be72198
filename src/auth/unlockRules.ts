import type { BiometricResult } from '@/services/device/device';

const MAX_FAILURES = 3;

interface Setback {
  failures: number;
  /** Whether to leave Unlock for Sign-in. */
  fallBack: boolean;
  notice: string | undefined;
}

/** What follows a prompt that did not succeed, given the failures before it. */
export function afterSetback(result: Exclude<BiometricResult, 'success'>, before: number): Setback {
  if (result === 'interrupted') return { failures: before, fallBack: false, notice: undefined };

  const failures = before + 1;
  const left = MAX_FAILURES - failures;
  if (result === 'failed' && left > 0) {
    const notice = `Not unlocked. ${left} ${left === 1 ? 'try' : 'tries'} left.`;
    return { failures, fallBack: false, notice };
  }

  const reason = {
    failed: `Biometric unlock failed ${MAX_FAILURES} times.`,
    lockedOut: 'The phone has locked biometrics for now.',
    unavailable: 'Biometric unlock is not available.',
  }[result];
  return { failures: 0, fallBack: true, notice: `${reason} Sign in to continue.` };
}
