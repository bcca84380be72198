import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, relative, sep } from 'node:path';
import ts from 'typescript';

// import/no-cycle sees only files, passes over types, and parses every file in full. Here an import
// joins the two neighbours that hold its ends, whether they are folders or files, at any depth.

const SOURCE = /(?<!\.test|\.d)\.tsx?$/;

/** @param {string} path */
const moduleOf = (path) => path.split(sep).join('/').replace(SOURCE, '');

/**
 * The folders or files, side by side in one folder, that hold two modules.
 * @param {string} from
 * @param {string} to
 */
function neighbours(from, to) {
  const [a, b] = [from.split('/'), to.split('/')];
  /** @type {(parts: string[], depth: number) => string} */
  const nameAt = (parts, depth) =>
    parts.slice(0, depth + 1).join('/') + (depth < parts.length - 1 ? '/' : '');
  const depth = a.findIndex((_part, index) => nameAt(a, index) !== nameAt(b, index));
  return { from: nameAt(a, depth), to: nameAt(b, depth) };
}

/** @param {Map<string, string>} texts Each module's source by its path, with no extension. */
export function importGraph(texts) {
  /** @type {Map<string, Map<string, string>>} From, to, and a module that makes that import. */
  const edges = new Map();

  /** @param {string} module @param {string} text */
  function edgesOf(module, text) {
    return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
      const path = fileName.startsWith('.')
        ? posix.join(module, '..', fileName)
        : fileName.replace(/^@\//, 'src/');
      const target = [path, `${path}/index`].find((each) => texts.has(each));
      return target ? [{ ...neighbours(module, target), pos }] : [];
    });
  }

  for (const [module, text] of texts) {
    for (const { from, to } of edgesOf(module, text)) {
      edges.set(from, (edges.get(from) ?? new Map()).set(to, module));
    }
  }

  /** The shortest way, in words. @param {string} start @param {string} goal */
  function findWay(start, goal) {
    /** @type {Map<string, string[]>} */
    const ways = new Map([[start, []]]);
    for (const [node, way] of ways) {
      for (const [next, importer] of edges.get(node) ?? []) {
        if (!ways.has(next)) ways.set(next, [...way, `${importer} imports ${next}`]);
      }
    }
    return ways.get(goal);
  }

  /**
   * Each import of a module that lies on a circle, with the rest of that circle.
   * @param {string} module
   * @param {string} text
   */
  function circlesOf(module, text) {
    return edgesOf(module, text).flatMap(({ from, to, pos }) => {
      const wayBack = findWay(to, from);
      return wayBack ? [{ pos, wayBack }] : [];
    });
  }

  return circlesOf;
}

/** @param {string} root @param {string[]} folders */
function readSources(root, folders) {
  const paths = folders.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' }).map((path) =>
      join(folder, path),
    ),
  );
  const sources = paths.filter((path) => SOURCE.test(path));
  return new Map(sources.map((path) => [moduleOf(path), readFileSync(join(root, path), 'utf8')]));
}

/**
 * Reads the other files once, so an editor sees their new imports only after a restart.
 * @param {string} root
 * @param {string[]} folders
 * @returns {import('eslint').Rule.RuleModule}
 */
export function noCircles(root, folders) {
  /** @type {ReturnType<typeof importGraph> | undefined} */
  let circlesOf;
  return {
    meta: { type: 'problem', messages: { circle: 'This import makes a circle: {{wayBack}}' } },
    create: (context) => ({
      Program() {
        const { filename, sourceCode } = context;
        circlesOf ??= importGraph(readSources(root, folders));
        const module = moduleOf(relative(root, filename));
        for (const { pos, wayBack } of circlesOf(module, sourceCode.text)) {
          const loc = sourceCode.getLocFromIndex(pos);
          context.report({ loc, messageId: 'circle', data: { wayBack: wayBack.join(', and ') } });
        }
      },
    }),
  };
}
