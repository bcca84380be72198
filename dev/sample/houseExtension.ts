import type { Calculation, InputValues } from '@quoin/contract/calculations';
import type { ApiClient } from '../apiClient';

/** By input, the result that it takes from `source`. */
function from({ id: calculationId }: Calculation, results: Record<string, string>) {
  return Object.entries(results).map(([input, resultKey]) => ({ input, calculationId, resultKey }));
}

const LINE_LOAD = { gk: 'baseGk', qk: 'baseQk' };

/** A house's rear wall opened into a new kitchen, linked from the roofs down to the footing. */
export async function addHouseExtension(engineer: ApiClient, projectId: string) {
  const project = `/projects/${projectId}`;
  await engineer.put(`${project}/national-choices`, { nationalChoices: 'UK' });

  function add(title: string, type: string, inputs: InputValues, ...links: object[][]) {
    const body = { title, type, inputs, links: links.flat(), note: 'For building control.' };
    return engineer.post(`${project}/calculations`, body) as Promise<Calculation>;
  }

  const house = await add('Main roof, floor and rear wall', 'load-takedown', {
    rows: [
      { id: 'roof', label: 'Tiled roof', gk: 1.05, qk: 0.6, width: 3.6 },
      { id: 'floor', label: 'First floor', gk: 0.6, qk: 1.5, width: 1.9 },
      { id: 'wall', label: 'Cavity wall above', gk: 3.7, qk: 0, width: 2.7 },
    ],
  });
  const flatRoof = await add('Kitchen flat roof', 'load-takedown', {
    rows: [{ id: 'roof', label: 'Warm flat roof', gk: 0.75, qk: 0.6, width: 1.8 }],
  });
  const trimmer = await add(
    'Rooflight trimmer T1',
    'timber-beam',
    { span: 3.4, depth: 200 },
    from(flatRoof, LINE_LOAD),
  );
  const beam = await add(
    'Beam B1 over the opening',
    'steel-beam',
    {
      section: 'UB254x146x37',
      span: 3.2,
      loads: [{ id: 't1', label: 'Trimmer T1', kind: 'point', from: 1.2 }],
    },
    from(house, LINE_LOAD),
    from(trimmer, { 'loads.t1.gk': 'reaction1G', 'loads.t1.qk': 'reaction1Q' }),
  );
  const blockwork = { fb: 5, thickness: 140, length: 1200 };
  const padstone = await add(
    'Padstone P1',
    'masonry-bearing',
    { ...blockwork, position: 300, padLength: 330, padWidth: 140, contactLength: 146 },
    from(beam, { gk: 'reaction1G', qk: 'reaction1Q' }),
  );
  const wall = await add(
    'Pier W1',
    'masonry-wall',
    { ...blockwork, gk: 6, qk: 2 },
    from(padstone, { pointGk: 'baseGk', pointQk: 'baseQk', spreadLength: 'lefm' }),
  );
  const footing = await add(
    'Footing F1',
    'strip-footing',
    { width: 0.9, thickness: 0.45 },
    from(wall, LINE_LOAD),
  );
  return { house, flatRoof, trimmer, beam, padstone, wall, footing };
}
