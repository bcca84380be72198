function folded(text: string) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/×/g, 'x')
    .toLowerCase();
}

/** Whether `text` holds every word of `search`, whatever the order, case, accents or spacing. */
export function matchesSearch(text: string, search: string) {
  const haystack = folded(text).replace(/\s/g, '');
  return folded(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
