export const name = '023-sign-offs';

export const sql = `
ALTER TABLE calculation_revisions
  ADD sign_offs json NOT NULL DEFAULT '[]',
  ADD since_checked json;

ALTER TABLE calculations
  ADD author_id uuid,
  ADD sign_off json,
  ADD last_checked integer;

UPDATE calculations SET author_id = revision.author_id
FROM calculation_revisions revision
WHERE calculation_id = calculations.id AND number = current_revision;

ALTER TABLE calculations ALTER author_id SET NOT NULL;
`;
