import { documentsLink } from '@/documents/links';
import type { ShownDocument } from '@/documents/listing';
import { splitFileName } from '@/documents/naming';
import { formatDate } from '@/lib/dates';
import { formatBytes } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { detailOf } from '@/sync/findable';
import type { Parent } from '../TopBar';

export const documentsTab = (projectId: string): Parent => ({
  label: 'Documents',
  href: documentsLink(projectId),
});

export const referenceOf = ({ number, revision }: ShownDocument) =>
  detailOf(number, revision && `Rev. ${revision}`);

export function factsOf({ format, pages, fileName, fileBytes, uploadedAt }: ShownDocument) {
  const date = formatDate(uploadedAt);
  if (format === 'pdf' && pages.length > 0) return detailOf(plural(pages.length, 'page'), date);
  return detailOf(splitFileName(fileName).extension?.toUpperCase(), formatBytes(fileBytes), date);
}
