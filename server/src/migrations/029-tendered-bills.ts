export const name = '029-tendered-bills';

export const sql = `
ALTER TABLE bills ADD estimate_id uuid REFERENCES estimates;
ALTER TABLE packages ADD bill_id uuid REFERENCES bills;
`;
