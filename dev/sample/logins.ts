/** The people of Harlow & Finch, an invented firm. Each holds the same role in every project. */
export const LOGINS = {
  editor: { email: 'editor@quoin.test', displayName: 'Tomás Oliveira' },
  approver: { email: 'approver@quoin.test', displayName: 'Priya Raman' },
  viewer: { email: 'viewer@quoin.test', displayName: 'Hannah Whitlock' },
  admin: { email: 'admin@quoin.test', displayName: 'Daniel Finch' },
};
