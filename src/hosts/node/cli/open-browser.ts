import open from 'open';
import { warn } from './terminal';

/** The address is printed too, so a computer with no browser loses nothing. */
export async function openBrowser(address: string): Promise<void> {
  const complain = (): void => warn('No browser could be opened. Open the address yourself.');
  try {
    (await open(address)).on('error', complain).on('exit', (code) => code && complain());
  } catch {
    complain();
  }
}
