const WRITES = {
  method: 'POST',
  path: '/(revisions|estimates|decision|boq-acceptances|attachments)$',
};

/** What the panel can make of the server, as the faults of dev/faults.ts. */
export const CONDITIONS = [
  { label: 'Good signal' },
  { label: 'No signal', fault: { kind: 'offline' } },
  { label: '2 s delay', fault: { kind: 'delay' } },
  { label: 'Wi-Fi login page', fault: { kind: 'wifiLogin' } },
  { label: 'Saves lose their reply', fault: { kind: 'lostReply', ...WRITES } },
  { label: 'Saves get 403', fault: { kind: 'forbidden', ...WRITES } },
  { label: 'Saves get 409', fault: { kind: 'conflict', ...WRITES } },
  { label: 'Calls get 503', fault: { kind: 'serverError', path: '^(?!/health)' } },
  {
    label: 'Calls get 401',
    fault: { kind: 'unauthorised', path: '^/(?!health|auth/|assets/)|^/auth/refresh' },
  },
];
