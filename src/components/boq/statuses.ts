export const STATUSES = [
  { value: 'all', label: 'All', sum: 'Bill total' },
  { value: 'imported', label: 'To review', sum: 'Total to review' },
  { value: 'accepted', label: 'Accepted', sum: 'Total accepted' },
  { value: 'rejected', label: 'Rejected', sum: 'Total rejected' },
] as const;
