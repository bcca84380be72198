import { INTER_RANGES, MONO_RANGES } from './glyphRanges';

export type Face = 'mono' | 'inter' | 'system';

function drawnBy(ranges: string) {
  const members = ranges.replace(/[\da-f]+/g, '\\u{$&}').replace(/\s/g, '');
  return new RegExp(`^[\\t\\n\\r${members}]*$`, 'u');
}

const DRAWS = { mono: drawnBy(MONO_RANGES), inter: drawnBy(INTER_RANGES) };

/** A character with its accents and emoji selectors, which must all come from one font. */
const CLUSTER = /[^][\u0300-\u036f\u20d0-\u20ff\ufe0f]*/gu;

/** Cuts text where its font lacks a glyph: mono gives way to Inter, and Inter to the system. */
export function fontRuns(text: string, wanted: 'mono' | 'inter'): { text: string; face: Face }[] {
  if (DRAWS[wanted].test(text)) return [{ text, face: wanted }];
  const runs: { text: string; face: Face }[] = [];
  for (const cluster of text.match(CLUSTER) ?? []) {
    const face = ([wanted, 'inter'] as const).find((one) => DRAWS[one].test(cluster)) ?? 'system';
    const last = runs.at(-1);
    if (last?.face === face) last.text += cluster;
    else runs.push({ text: cluster, face });
  }
  return runs;
}
