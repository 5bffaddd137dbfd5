import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

/** Metro's source map has a section for each module. */
export function sourcesInMap(file: string): string[] {
  const { sections }: { sections: { map: { sources: string[] } }[] } = JSON.parse(
    readFileSync(file, 'utf8'),
  );
  return sections.flatMap(({ map }) => map.sources);
}

/** Writes the licence of every package that one of these source files belongs to. */
export function writeLicenses(sources: readonly string[], file: string): void {
  const packages = new Set(
    sources.flatMap(
      (source) => /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
    ),
  );
  const entries = [...packages].sort().map((directory) => {
    const { name, version, license } = JSON.parse(
      readFileSync(`${directory}/package.json`, 'utf8'),
    );
    const texts = readdirSync(directory)
      .filter((entry) => /^(licen[cs]e|notice)([.-]|$)/i.test(entry))
      .map((entry) => readFileSync(`${directory}/${entry}`, 'utf8'));
    return [`==== ${name} ${version} (${license})`, ...texts].join('\n\n');
  });
  writeFileSync(file, entries.join('\n\n'));
}
