/** A heading and its lines, the most useful first. */
export interface Section {
  heading: string;
  lines: string[];
  /** The most that it may take of the room that the sections before it have left. */
  share: number;
}

const OMISSION_TOKENS = 12;

/**
 * The model's own tokeniser is unknown, so this errs high: a token for every four letters, for each
 * digit, sign and line break, and for every two bytes of other scripts.
 */
export function estimateTokens(text: string) {
  const plain = text.match(/[A-Z]?[a-z]{1,4}|[!-~\n]| (?=\d)/g)?.length ?? 0;
  return plain + Math.ceil(Buffer.byteLength(text.replace(/\p{ASCII}+/gu, '')) / 2);
}

/** People's text cannot start a line of its own, and so cannot pass for a heading or a rule. */
const oneLine = (text: string) => `${text.replace(/\s+/g, ' ')}\n`;

function fitSection({ heading, lines }: Section, tokens: number) {
  let text = `\n${oneLine(`## ${heading}`)}`;
  let room = tokens - estimateTokens(text) - OMISSION_TOKENS;
  if (room < 0) return '';
  if (lines.length === 0) return `${text}(none)\n`;

  for (const [index, line] of lines.entries()) {
    const entry = oneLine(`- ${line}`);
    room -= estimateTokens(entry);
    if (room < 0) return `${text}(${lines.length - index} more not shown)\n`;
    text += entry;
  }
  return text;
}

/** As much as fits in `tokens`. A line is whole or absent, so no figure is ever cut short. */
export function fitSections(sections: Section[], tokens: number) {
  let room = tokens;
  return sections
    .map((section) => {
      const text = fitSection(section, room * section.share);
      room -= estimateTokens(text);
      return text;
    })
    .join('');
}
