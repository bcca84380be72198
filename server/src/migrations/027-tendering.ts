export const name = '027-tendering';

// A withdrawn bill at version 2 had one issue, so all its rows left with it.
export const sql = `
ALTER TABLE bills ADD cost_code text, ADD withdrawn_rows uuid[];
UPDATE bills SET withdrawn_rows = ARRAY(SELECT id FROM boq_rows WHERE bill_id = bills.id)
WHERE withdrawn AND version = 2;

ALTER TABLE purchase_orders ADD description text;
`;
