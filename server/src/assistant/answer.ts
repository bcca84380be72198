import type { Block, ChatContext, Point, Proposal, RecordLink } from '@quoin/contract/assistant';
import type { Scope } from '../procurement/scope';
import type { Workers } from '../workers/pool';
import type { Wording } from './wording';

/** What a question is about. Nothing outside its project may be read to answer it. */
export type Subject = Scope &
  ChatContext & {
    workers: Workers;
    words: Wording;
    /** How many of the asker's edits of it have not reached the server. */
    waitingEdits: number;
  };

export interface Answer {
  blocks: Block[];
  proposal?: Proposal;
}

export function paragraph(...sentences: (string | false | undefined)[]): Block {
  return { kind: 'paragraph', text: sentences.filter(Boolean).join(' ') };
}

export function point(title: string, text: string, more?: Pick<Point, 'tone' | 'link'>): Point {
  return { kind: 'point', title, text, ...more };
}

export type List = Exclude<RecordLink, { id: string }>['to'];

/** The first few, and a link to the list that has the rest. */
export function firstOf(points: Point[], most: number, to: List) {
  if (points.length <= most + 1) return points;
  return [
    ...points.slice(0, most),
    point(`And ${points.length - most} others`, `See the ${to}.`, { link: { to } }),
  ];
}

export function plainText(blocks: Block[]) {
  return blocks
    .map((block) => (block.kind === 'point' ? `- ${block.title}: ${block.text}` : block.text))
    .join('\n');
}
