import { machine } from 'node:os';

import { buildTarget, runCommand } from './support/drivers';

const RUNTIME_NAME = `libclang_rt.asan-${machine()}.so`;

test('the engine tests pass under ASan and UBSan', () => {
  buildTarget('address', 'polyrow');
  const runtimePath = runCommand('clang++-19', [`-print-file-name=${RUNTIME_NAME}`]).trim();

  runCommand('npx', ['jest', 'test/engine', '--testTimeout=600000'], {
    env: { POLYROW_PRESET: 'address', LD_PRELOAD: runtimePath },
  });
});
