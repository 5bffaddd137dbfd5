/** The importing file and the imported one, as paths from the project's root. */
export type Import = [from: string, to: string];

/** For each folder: the folders that it imports, each with one import that shows it. */
type Graph = Map<string, Map<string, Import>>;

/**
 * The two folders at which the paths part. A folder's own files count as one more subfolder, `*`.
 * So `a/b/c/x.ts` importing `a/d/y.ts` is `a/b` importing `a/d`, and importing `a/z.ts` it is `a/b`
 * importing `a/*`. dependency-cruiser's own folder rules do not see the second kind.
 */
function foldersOf([from, to]: Import): [string, string] | null {
  const stepsTo = (file: string): string[] => [...file.split('/').slice(0, -1), '*'];
  const [here, there] = [stepsTo(from), stepsTo(to)];
  const depth = 1 + here.findIndex((step, at) => step !== there[at]);
  return depth === 0 ? null : [here.slice(0, depth).join('/'), there.slice(0, depth).join('/')];
}

function graphOf(imports: readonly Import[]): Graph {
  const graph: Graph = new Map();
  for (const one of imports) {
    const [from, to] = foldersOf(one) ?? [];
    if (from && to) graph.set(from, (graph.get(from) ?? new Map()).set(to, one));
  }
  return graph;
}

/** Each cycle as the imports that make it. Where cycles overlap, mending one may uncover another. */
export function findFolderCycles(imports: readonly Import[]): Import[][] {
  const graph = graphOf(imports);
  const cycles: Import[][] = [];
  const visited = new Set<string>();

  function visit(folder: string, trail: readonly { folder: string; leftBy: Import }[]): void {
    const start = trail.findIndex((step) => step.folder === folder);
    if (start >= 0) cycles.push(trail.slice(start).map((step) => step.leftBy));
    if (visited.has(folder)) return;
    visited.add(folder);
    for (const [next, leftBy] of graph.get(folder) ?? [])
      visit(next, [...trail, { folder, leftBy }]);
  }

  for (const folder of graph.keys()) visit(folder, []);
  return cycles;
}
