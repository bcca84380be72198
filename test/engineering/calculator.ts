const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Works a printed line as a checker would. It shares no code with the engine's own parser. */
export function calculator(line: string): number {
  const script = line
    .replaceAll('×', '*')
    .replaceAll('−', '-')
    .replaceAll('^', '**')
    .replaceAll('log₁₀', 'log10')
    .replaceAll('ln', 'log')
    .replaceAll('π', 'PI')
    .replace(/[⁰¹²³⁴-⁹]/g, (raised) => `**${SUPERSCRIPTS.indexOf(raised)}`)
    .replace(/([\d.]+)°/g, '($1*PI/180)')
    .replace(/√([\d.]+)/g, '√($1)')
    .replaceAll('√', 'sqrt')
    .replace(/\|([^|]+)\|/g, 'abs($1)')
    .replace(/[a-z]\w*/gi, 'Math.$&');
  return new Function(`return ${script}`)();
}

/** Reads a formula as it is set, with bars and root signs, back into one line. */
export function readBack(part): string {
  if (typeof part === 'string') return part.replaceAll('\u00a0', ' ');
  if (part.kind === 'row') return part.parts.map(readBack).join('');
  if (part.kind === 'fraction') return `((${readBack(part.over)})/(${readBack(part.under)}))`;
  if (part.kind === 'power') return `^(${part.text})`;
  return `${part.kind === 'root' ? '√' : ''}(${readBack(part.of)})`;
}
