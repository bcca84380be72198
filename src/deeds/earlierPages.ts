export const PAGE_SIZE = 100;

/**
 * The `before` of each page that holds the deeds from `oldest` - 1 down to `wanted`. Pages end at
 * whole hundreds, so one that has been stored is found again however far the project has moved on.
 */
export function earlierPages(oldest: number, wanted: number) {
  const pages = [];
  const lowest = Math.max(wanted, 1);
  if (lowest >= oldest) return [];
  for (
    let last = Math.ceil((oldest - 1) / PAGE_SIZE) * PAGE_SIZE;
    last >= lowest;
    last -= PAGE_SIZE
  ) {
    pages.push(last + 1);
  }
  return pages;
}
