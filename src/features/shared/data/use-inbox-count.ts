import { useData } from './use-data';

export function useInboxCount(): number | undefined {
  return useData(['inbox count'], ['screenshots', 'indexed'], (app) => app.library.count('inbox'))
    .data;
}
