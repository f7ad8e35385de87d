import { createRequire } from 'node:module';

import { parseSync, transformSync, traverse } from '@babel/core';

const PRESET_PATH = createRequire(import.meta.url).resolve('expo/internal/babel-preset');
const IOS_CALLER = { name: 'metro', platform: 'ios', engine: 'hermes', supportsStaticESM: true };
const WORKLET_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];

/** The preset turns each worklet into `(function nameFactory(captures) {...})(captures)`. */
function findFactoryCalls(filename: string, source: string) {
  const options = { filename, babelrc: false, configFile: false };
  const { code } = transformSync(source, {
    ...options,
    presets: [PRESET_PATH],
    caller: IOS_CALLER,
  });
  const calls = [];
  traverse(parseSync(code, options), {
    CallExpression(call) {
      if (call.node.callee.id?.name.endsWith('Factory')) calls.push(call);
    },
  });
  return calls;
}

/** Returns each captured variable's name, outer binding and references within the worklet. */
function listCaptures(factoryCall) {
  const factoryScope = factoryCall.get('callee').scope;
  return factoryCall.node.arguments[0].properties.map(({ key: { name } }) => ({
    name,
    binding: factoryCall.scope.getBinding(name),
    references: factoryScope.getBinding(name).referencePaths,
  }));
}

function findCaptureFault(factoryCall, { name, binding, references }, workletNames: Set<string>) {
  const isLater = binding.kind !== 'hoisted' && binding.path.node.start > factoryCall.node.end;
  if (isLater && binding.scope.getFunctionParent() === factoryCall.scope.getFunctionParent()) {
    return `${name} is captured before it is defined`;
  }
  if (references.some((path) => path.find(({ listKey }) => listKey === 'params'))) {
    return `${name} is read by a default parameter, before the closure is unpacked`;
  }
  const isWorklet =
    workletNames.has(name) || WORKLET_LIBRARIES.includes(binding.path.parent.source?.value);
  const isCalled = references.some(({ key }) => key === 'callee');
  return isCalled && !isWorklet ? `${name} is called but is not a worklet` : null;
}

/**
 * Compiles each source as Metro does for iOS, and lists what would throw on the UI thread.
 * Functions are matched by name, so a worklet that is passed between hooks has to keep its name.
 */
export function findWorkletFaults(sourcesByPath: Record<string, string>): string[] {
  const worklets = Object.entries(sourcesByPath).flatMap(([path, source]) =>
    findFactoryCalls(path, source).map((call) => ({ path, call })),
  );
  const workletNames = new Set(worklets.map(({ call }) => call.parent.id?.name));

  return worklets.flatMap(({ path, call }) =>
    listCaptures(call)
      .map((capture) => findCaptureFault(call, capture, workletNames))
      .filter(Boolean)
      .map((fault) => `${path}: ${fault}`),
  );
}
