import type { Topic } from '../log/sources';

/** These users have new names. A kind of record that shows a person's name follows it. */
export const namesTopic: Topic = { type: 'names' };

/** The project has another cost book, or none. */
export const bookChoiceTopic: Topic = { type: 'book choice' };
