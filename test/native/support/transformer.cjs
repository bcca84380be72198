const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const { transformSync, version } = require('esbuild');

/** Flow's types, mocks that must be hoisted, and the specifications of native views. */
const NEEDS_BABEL = /@flow|\bjest\.(mock|unmock)\(|codegenNative/;
const MAKES_WORKLETS = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

const needsBabel = (source, path) =>
  NEEDS_BABEL.test(source) || (!path.includes('node_modules') && MAKES_WORKLETS.test(source));

const OWN_SOURCE = readFileSync(require.resolve('./transformer.cjs'), 'utf8');

/** Babel takes a minute over each platform's 2,500 files, so it gets only those that need it. */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const babel = babelJest.createTransformer({ caller });

  return {
    getCacheKey: (source, path, options) =>
      needsBabel(source, path)
        ? babel.getCacheKey(source, path, options)
        : createHash('sha1')
            .update([OWN_SOURCE, version, platform, path, source].join())
            .digest('hex'),

    process: (source, path, options) =>
      needsBabel(source, path)
        ? babel.process(source, path, options)
        : transformSync(source, {
            sourcefile: path,
            loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            sourcemap: true,
            supported: { 'dynamic-import': false },
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
          }),
  };
};
