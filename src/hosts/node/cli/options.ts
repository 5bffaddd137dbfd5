import { Command, InvalidArgumentError } from 'commander';
import { description, name, version } from '../../../../package.json';
import { DEFAULT_PORT } from '../server/ports';

export interface Options {
  port?: number;
  open: boolean;
  index?: true;
  find?: string;
  json?: true;
  premium?: true;
  leave?: string;
}

export const EXIT = { done: 0, noMatch: 1, error: 2 };

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

const afterword = (catalog: string): string => `
Examples:
  ${name} ~/Screenshots                   open the app
  ${name} ~/Screenshots ~/Desktop         one library for both, from now on
  ${name} ~/Screenshots --index           read what is new
  ${name} ~/Screenshots --find "gate 22"  search, also while the app runs

Exit codes: 0 done, 1 no match, 2 error.
No folder is ever changed. Libraries are kept in ${catalog}`;

/** Ends the process after --help, --version or a mistake. */
export function readCommandLine(catalog: string): { folders: string[]; options: Options } {
  const command = new Command(name)
    .description(description)
    .argument(
      '[folders...]',
      'the folder to read, with its subfolders; further ones join its library (default: a dozen samples)',
    )
    .option('--index', 'read the screenshots that wait, and exit')
    .option('--find <query>', 'print the path and a snippet of each match, and exit')
    .option('--json', 'with --find: print an array of {path, title, snippet, category, takenAt}')
    .option('--premium', "lift the free plan's limit, at no charge")
    .option('--leave <folder>', 'take a folder out of the library again')
    .option(
      '--port <number>',
      `the app's port on 127.0.0.1 (default: ${DEFAULT_PORT}, or the next free one)`,
      parsePort,
    )
    .option('--no-open', "print the app's address, and open no browser")
    .version(version)
    .addHelpText('after', afterword(catalog))
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? EXIT.done : EXIT.error))
    .parse();
  const options = command.opts<Options>();
  if (options.json && options.find === undefined) command.error('error: --json needs --find');
  return { folders: command.args, options };
}

/** --premium and --leave end at once, unless one of the app's own options comes with them. */
export function opensTheApp({ index, find, premium, leave, port, open }: Options): boolean {
  if (index || find !== undefined) return false;
  return !(premium || leave) || port !== undefined || !open;
}
