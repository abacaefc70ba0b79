import path from 'node:path';

import { transformSync } from '@babel/core';

const METRO_CALLER = { name: 'metro', platform: 'ios', supportsReactCompiler: true };
const HOOK_SOURCE = `
  export function useTotal(values) {
    return useDerivedValue(() => values.get().reduce((sum, value) => sum + value, 0));
  }
`;

it('keeps a nested callback inside its worklet', () => {
  const result = transformSync(HOOK_SOURCE, {
    configFile: path.join(__dirname, '../babel.config.js'),
    // The worklets plugin reads this file for its source map.
    filename: __filename,
    caller: METRO_CALLER,
  });

  expect(result?.code).toContain('react/compiler-runtime');
  expect(result?.code).toContain('const{values}=this.__closure');
});
