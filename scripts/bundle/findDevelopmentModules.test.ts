import { findDevelopmentModules } from './findDevelopmentModules';

const PROJECT_ROOT = '/home/dev/navreme';

describe('findDevelopmentModules', () => {
  it.each(['/dev/fakes/push.ts', '/tests/support/builders.ts', `${PROJECT_ROOT}/dev/index.tsx`])(
    'returns %s',
    source => {
      expect(findDevelopmentModules(['/App.tsx', source], PROJECT_ROOT)).toEqual([source]);
    },
  );

  it.each(['/node_modules/library/dev/index.js', '/device.ts', `${PROJECT_ROOT}/App.tsx`])(
    'omits %s',
    source => {
      expect(findDevelopmentModules([source], PROJECT_ROOT)).toEqual([]);
    },
  );
});
