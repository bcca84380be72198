export function foldName(name: string) {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** A name typed again in other letter case or spacing is the same bill, package or supplier. */
export function isSameName(one: string, other: string) {
  return foldName(one) === foldName(other);
}

/** What its enquiry and its package are called. An imported bill is often named after its file. */
export const workOfBill = ({ name }: { name: string }) => name.replace(/(?<=.)\.(csv|xlsx)$/i, '');
