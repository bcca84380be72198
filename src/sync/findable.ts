import type { Href } from 'expo-router';

/** A record as the project's search shows it. All of its words are searched. */
export interface Findable {
  title: string;
  code?: string;
  detail?: string;
  /** A calculation's type, for its sketch. */
  type?: string;
  link: Href;
  /** Readies the linked screen to show the record. */
  onOpen?(): void;
}
