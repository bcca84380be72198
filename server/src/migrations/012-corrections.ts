export const name = '012-corrections';

export const sql = `
ALTER TABLE corrections DROP CONSTRAINT corrections_action_check;
`;
