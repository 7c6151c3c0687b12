const only = (name, from, allowed) => ({ name, severity: 'error', from: { path: from }, to: { pathNot: allowed } });
const never = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to: { path: to } });

const layers = ['app', 'components', 'store', 'lib', 'theme'];
const downwardOnly = layers
  .slice(1)
  .map((layer, index) =>
    never(`${layer}-imports-downward`, `^mobile/src/${layer}/`, `^mobile/src/(${layers.slice(0, index + 1).join('|')})/`),
  );

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    only('rules-is-pure', '^packages/rules/', '^packages/rules/'),
    only('contract-needs-rules-and-zod', '^packages/contract/', '^packages/(contract|rules)/|node_modules/zod/'),
    only('sync-needs-rules-and-contract', '^packages/sync/', '^packages/'),
    never('app-and-server-stay-apart', '^mobile/', '^server/'),
    never('server-and-app-stay-apart', '^server/', '^mobile/'),
    ...downwardOnly,
    {
      name: 'features-meet-at-their-index',
      severity: 'error',
      from: { path: '^server/src/features/([^/]+)/' },
      to: { path: '^server/src/features/[^/]+/', pathNot: ['^server/src/features/$1/', '^server/src/features/[^/]+/index\\.ts$'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^packages/[^/]+/test/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: `${__dirname}/mobile/tsconfig.json` },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
