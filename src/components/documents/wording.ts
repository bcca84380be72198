import { documentsLink } from '@/documents/links';
import type { ShownDocument } from '@/documents/listing';
import { splitFileName } from '@/documents/naming';
import { formatDate } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { formatBytes } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import type { Parent } from '../TopBar';

export const documentsTab = (projectId: string): Parent => ({
  label: 'Documents',
  href: documentsLink(projectId),
});

export const referenceOf = ({ number, revision }: ShownDocument) =>
  joined([number, revision && `Rev. ${revision}`]);

export function factsOf({ format, pages, fileName, fileBytes, uploadedAt }: ShownDocument) {
  const date = formatDate(uploadedAt);
  if (format === 'pdf' && pages.length > 0) return joined([plural(pages.length, 'page'), date]);
  return joined([splitFileName(fileName).extension?.toUpperCase(), formatBytes(fileBytes), date]);
}
