import { z } from 'zod';

/** The number of the latest deed that was on screen, which is kept as a draft is. */
export const lastLookSchema = z.int();

export const lastLookName = (projectId: string) => `last-look/${projectId}`;
