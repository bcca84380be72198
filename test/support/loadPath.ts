import type { Team } from './testServer';

export const link = (input: string, { id }: { id: string }, resultKey: string) => ({
  input,
  calculationId: id,
  resultKey,
});

export const loadsOf = (source: { id: string }) => [
  link('gk', source, 'baseGk'),
  link('qk', source, 'baseQk'),
];

/** 2 kN/m² permanent and 1.5 variable. */
export const floorOf = (width: number) => ({ rows: [{ label: 'Floor', gk: 2, qk: 1.5, width }] });

/** An editor's calls on a project's calculations. */
export function deskOf({ project, editor }: Pick<Team, 'project' | 'editor'>) {
  const path = `/projects/${project.id}`;
  const read = ({ id }) => editor.get(`/calculations/${id}`);
  return {
    read,
    add: (title: string, type: string, more = {}) =>
      editor.post(`${path}/calculations`, { title, type, ...more }),
    current: async ({ id }) => (await editor.get(`/calculations/${id}/revisions?limit=1`)).items[0],
    async revise({ id }, content) {
      const { currentRevision: baseVersion } = await read({ id });
      const body = { inputs: {}, note: 'Measured on site', baseVersion, ...content };
      return editor.send('POST', `/calculations/${id}/revisions`, body);
    },
    update: (more = {}) =>
      editor.send('POST', `${path}/calculation-updates`, { note: 'Follows', ...more }),
    async outOfDate() {
      const { items } = await editor.get(`${path}/calculations`);
      return items.filter(({ outOfDate }) => outOfDate).map(({ title }) => title);
    },
  };
}

/** A floor 4 m wide, on a beam, on a column. */
export async function addLoadPath(team: Pick<Team, 'project' | 'editor'>) {
  const desk = deskOf(team);
  const floor = await desk.add('Floor', 'load-takedown', { inputs: floorOf(4) });
  const beam = await desk.add('Beam', 'rc-beam', { links: loadsOf(floor) });
  const column = await desk.add('Column', 'steel-column', { links: [link('nEd', beam, 'vEd')] });
  const widenFloor = (width = 5) => desk.revise(floor, { inputs: floorOf(width) });
  return { ...desk, floor, beam, column, widenFloor };
}
