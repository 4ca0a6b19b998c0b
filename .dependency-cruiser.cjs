// The directions in which imports may go. docs/architecture.md draws them.
const TESTS = '\\.(test|tour)\\.js$|/testing/';
const app = (...folders) => `^mobile/src/(${folders.join('|')})/`;

const never = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: typeof to === 'string' ? { path: to } : to,
});

module.exports = {
  forbidden: [
    never('domain-stands-alone', '^domain/', '^(backend|mobile)/'),
    never('domain-has-no-io', '^domain/', { dependencyTypes: ['core'] }),
    never('app-knows-no-server-code', '^mobile/', '^backend/'),
    never('server-knows-no-app-code', '^backend/', '^mobile/'),
    never('db-knows-no-feature', '^backend/src/(db|gateways|config)/', '^backend/src/modules/'),
    never('routes-call-services', '(Service|Queries|Store)\\.js$', 'Routes\\.js$'),
    never('screens-know-no-navigator', app('screens'), app('navigation')),
    never('screens-fetch-through-hooks', app('screens'), '/node_modules/axios/'),
    never(
      'components-take-props',
      app('components'),
      app('navigation', 'screens', 'hooks', 'store', 'services'),
    ),
    never(
      'hooks-draw-nothing',
      app('hooks', 'store', 'services'),
      app('navigation', 'screens', 'components'),
    ),
    never('services-know-no-hooks', app('store', 'services'), app('hooks')),
    never(
      'utils-stand-alone',
      app('utils'),
      app('navigation', 'screens', 'components', 'hooks', 'store', 'services'),
    ),
    never('no-test-code-in-the-product', '^(domain|backend|mobile)/', TESTS),
  ],
  options: { doNotFollow: 'node_modules', exclude: '^backend/web/' },
};
