import { join } from 'node:path';

export function fromRoot(...parts: string[]) {
  return join(import.meta.dirname, '..', ...parts);
}
