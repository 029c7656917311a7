import type { ICruiseResult } from 'dependency-cruiser';

import { runCommand } from './runCommand';

/** Returns the shortest chain of static imports from index.ts to a module that matches `targetPattern`. */
export function findStaticImportPath(targetPattern: RegExp): string[] | undefined {
  const graph: ICruiseResult = JSON.parse(
    runCommand('npx', ['depcruise', 'index.ts', '--output-type', 'json']),
  );
  const importsBySource = new Map(graph.modules.map((node) => [node.source, node.dependencies]));
  // Iteration reaches entries that are added during it, which makes this a breadth-first search.
  const pathsBySource = new Map([['index.ts', ['index.ts']]]);
  for (const [source, path] of pathsBySource) {
    if (targetPattern.test(source)) return path;
    for (const { resolved, dynamic, dependencyTypes } of importsBySource.get(source) ?? []) {
      const isEvaluated = !dynamic && !dependencyTypes.includes('type-only');
      if (isEvaluated && !pathsBySource.has(resolved))
        pathsBySource.set(resolved, [...path, resolved]);
    }
  }
  return undefined;
}
