import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importGraph } from './noCircles.js';

/** The modules that are reported. */
function circlesIn(modules: Record<string, string>) {
  const texts = new Map(Object.entries(modules));
  const circlesOf = importGraph(texts);
  return [...texts].filter((entry) => circlesOf(...entry).length > 0).map(([module]) => module);
}

test('two folders may not import each other, even through other files and only for types', () => {
  const modules = {
    'src/sync/queue': `import type { Photo } from '@/photos/photo';`,
    'src/sync/index': '',
    'src/photos/photo': '',
    'src/photos/upload': `export { send } from '../sync';`,
  };
  assert.deepEqual(circlesIn(modules), ['src/sync/queue', 'src/photos/upload']);
  assert.deepEqual(circlesIn({ ...modules, 'src/sync/queue': `// import '@/photos/photo';` }), []);
});

test('a longer circle is found among the files of one folder', () => {
  const modules = {
    'src/lib/a': `import './b';`,
    'src/lib/b': `const c = await import('./c');`,
    'src/lib/c': `import './a';`,
    'src/lib/user': `import './a';`,
  };
  assert.deepEqual(circlesIn(modules), ['src/lib/a', 'src/lib/b', 'src/lib/c']);
});

test('a file and a folder of one name are two things', () => {
  const modules = { 'src/pdf': `import './pdf/table';`, 'src/pdf/table': `import '../money';` };
  assert.deepEqual(circlesIn({ ...modules, 'src/money': '' }), []);
});
