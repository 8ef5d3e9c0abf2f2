const TEST_FILES = '\\.test\\.tsx?$|^test/|^server/test/';

function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TEST_FILES },
    to: { path: toPath },
  };
}

module.exports = {
  forbidden: [
    {
      name: 'no-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbidImports('domain-is-pure', '^src/domain/', [
      '^src/(?!domain/)',
      'node_modules/(react|expo|@expo|drizzle)',
    ]),
    forbidImports(
      'database-is-below-commands',
      '^src/database/',
      '^src/(app|features|state|ui|commands|queries|tasks|sync)/',
    ),
    forbidImports(
      'commands-have-no-ui',
      '^src/(commands|queries|tasks|sync)/',
      '^src/(app|features|state|ui|adapters)/',
    ),
    forbidImports('features-have-no-sql-or-adapter', '^src/(app|features|state)/', [
      '^src/adapters/',
      'node_modules/drizzle-orm',
    ]),
    forbidImports(
      'ui-has-no-feature',
      '^src/ui/',
      '^src/(app|features|state|commands|queries|database|adapters)/',
    ),
    forbidImports(
      'production-has-no-dev-code',
      '^(index\\.ts|src/|widgets/|watch/|plugins/|protocol/|server/src/)',
      '^(dev|test|bench|server/test)/',
    ),
    forbidImports(
      'app-has-no-server-code',
      '^(index\\.ts|src/|widgets/|watch/|protocol/)',
      '^server/',
    ),
    forbidImports('server-has-no-app-code', '^(server|protocol)/', '^(src|widgets|watch)/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/)?(dist|ios|android|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
