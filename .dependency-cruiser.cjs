const TESTS = '\\.test\\.tsx?$|/testing/';

// Imports point one way: apps → simulator → core.
module.exports = {
  forbidden: [
    { name: 'core-imports-nothing-of-ours', from: { path: '^packages/core' }, to: { path: '^(apps|packages/simulator)' } },
    { name: 'core-has-no-io', from: { path: '^packages/core', pathNot: TESTS }, to: { dependencyTypes: ['core'] } },
    { name: 'simulator-imports-no-app', from: { path: '^packages/simulator' }, to: { path: '^apps' } },
    { name: 'server-imports-no-phone-app', from: { path: '^apps/server' }, to: { path: '^apps/mobile' } },
    { name: 'phone-app-imports-only-core', from: { path: '^apps/mobile', pathNot: TESTS }, to: { path: '^(apps/server|packages/simulator)' } },
    { name: 'kit-and-stores-import-no-feature', from: { path: '^apps/mobile/src/(components|lib|stores)', pathNot: TESTS }, to: { path: '^apps/mobile/src/(app|features)' } },
    { name: 'source-imports-no-test', from: { pathNot: TESTS }, to: { path: TESTS, pathNot: 'node_modules' } },
    { name: 'no-cycles', from: {}, to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } } },
    { name: 'our-imports-resolve', from: {}, to: { couldNotResolve: true, path: '^(@/|@scent/|\\.)' } },
  ].map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: require.resolve('./apps/mobile/tsconfig.json') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
