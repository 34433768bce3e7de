const TESTS = '\\.test\\.tsx?$|/testing/';

/** Top to bottom. Each entry is a folder or a file, and may import only those after it. */
const SERVER_LAYERS = [
  'cli/',
  'stand-in/',
  'server.ts',
  'api/',
  'broker/',
  'control/',
  'sharing/',
  'accounts/',
  'fleet/',
  'machine/',
  'mail/',
  'db/',
  'settings.ts',
  'certificates.ts',
  'network.ts',
  'base/',
];
const CORE_LAYERS = ['provisioning/', 'control/', 'contracts/', 'rules/'];
const APP_LAYERS = ['app/', 'features/', 'components/', 'stores/', 'lib/'];

function pointingDown(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    name: `${layer} imports only what is below it`,
    from: { path: `^${root}/${layer}` },
    to: { path: `^${root}/(${layers.slice(0, index + 1).join('|')})` },
  }));
}

function forbid(name, from, to) {
  return { name, from: { path: from }, to };
}

// Type imports count in every rule but the one for circles between files.
module.exports = {
  forbidden: [
    forbid('core imports nothing of ours', '^packages/core', { path: '^(apps|packages/simulator)' }),
    forbid('core has no I/O', '^packages/core', { dependencyTypes: ['core'] }),
    forbid('the simulator imports no app', '^packages/simulator', { path: '^apps' }),
    forbid('the server imports no phone app', '^apps/server', { path: '^apps/mobile' }),
    forbid('the phone app imports only core', '^apps/mobile', { path: '^(apps/server|packages/simulator)' }),
    forbid('source imports no test', '^', { path: TESTS, pathNot: 'node_modules' }),

    ...pointingDown('apps/server/src', SERVER_LAYERS),
    forbid('every server folder has a layer', '^apps/server', {
      path: `^apps/server/src/(?!${SERVER_LAYERS.join('|')})`,
    }),
    forbid('machine/ imports only core', '^apps/server/src/machine/', { path: '^apps/server/src/(?!machine/)' }),
    forbid('machine/ has no I/O', '^apps/server/src/machine/', { dependencyTypes: ['core'] }),

    ...pointingDown('apps/mobile/src', APP_LAYERS),
    ...pointingDown('packages/core/src', CORE_LAYERS),

    forbid('no circle between files', '^', { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('our imports resolve', '^', { couldNotResolve: true, path: '^(@/|@scent/|\\.)' }),
  ].map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: `node_modules|${TESTS}`,
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./apps/mobile/tsconfig.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
