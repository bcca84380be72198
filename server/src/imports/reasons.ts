/** Why a row is left out. */
export const SKIPPED = {
  total: 'A total or subtotal, not an item.',
  summary: 'A line of a summary, not an item.',
  sectionTotal: 'A heading that carries the total of its items.',
  tax: 'Tax on the total, which stays out.',
  option: 'An option, alternate or omitted row, which is not summed.',
  struck: 'It is struck out.',
  remark: 'A figure that is no part of the total.',
  chosen: 'You chose to leave it out.',
  text: 'Text with no quantity, unit or price.',
  earlierTable: 'It is in another table, above the header.',
  noRate: 'It has no rate.',
  noAmount: 'It has no amount.',
  noCode: 'It has no code.',
  noDescription: 'It has no description.',
} as const;
