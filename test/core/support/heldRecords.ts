import { AREAS } from '@/areas';
import type { ApiClient } from '../../../dev/apiClient';
import type { Phone } from './phone';

const KEPT = AREAS.flatMap(({ records = [] }) => records);

/** Every record that a phone has stored of a project, by `type/id`. */
export async function heldBy({ workspace: { records }, storage }: Phone, projectId: string) {
  const held: Record<string, unknown> = {};
  for (const { kind, apart } of KEPT) {
    const place = `/${projectId}/${kind.type}/`;
    const storedIds = () =>
      [...storage.values.keys()].flatMap((key) => key.split(place)[1]?.split('/')[0] ?? []);
    for (const id of apart ? storedIds().map(decodeURIComponent) : [undefined]) {
      for (const entry of (await records.entriesOf(kind, projectId, id)).values()) {
        if (entry.record) held[`${kind.type}/${entry.id}`] = entry.record;
      }
    }
  }
  return held;
}

/** The same, as the server gives them to a new reader. */
export async function recordsOn(client: ApiClient, projectId: string) {
  const records: Record<string, unknown> = {};
  for (let page = { cursor: '', more: true, changes: [] }; page.more;) {
    page = await client.get(`/projects/${projectId}/changes?after=${page.cursor}`);
    for (const { type, id, record } of page.changes) {
      const kept = KEPT.find(({ kind }) => kind.type === type);
      if (kept && record) records[`${type}/${id}`] = kept.kind.schema.parse(record);
    }
  }
  return records;
}
