import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import type { App, Host, OpenApp } from '@/core/api';

type Outcome = { app: App } | { error: unknown } | null;

interface Opener {
  open(): void;
  /** Keeps a damaged database aside, and opens a new one. */
  startAfresh(): void;
  close(): void;
}

function createOpener(host: Host, report: (outcome: Outcome) => void): Opener {
  const inTurn = pLimit(1);
  let app: (App & Pick<OpenApp, 'close'>) | undefined;

  async function close(): Promise<void> {
    await app?.close();
    app = undefined;
  }

  function open(afresh: boolean): void {
    inTurn(async () => {
      report(null);
      await close();
      if (afresh) await host.setDatabaseAside();
      app = await host.open();
      report({ app });
    }).catch((error: unknown) => report({ error }));
  }

  return {
    open: () => open(false),
    startAfresh: () => open(true),
    close: () => void inTurn(close),
  };
}

export function useOpenApp(host: Host): Opener & { outcome: Outcome } {
  const [outcome, setOutcome] = useState<Outcome>(null);
  const [opener] = useState(() => createOpener(host, setOutcome));
  useEffect(() => {
    opener.open();
    return opener.close;
  }, [opener]);
  const failed = outcome !== null && 'error' in outcome;
  useEffect(
    () => (failed ? host.launcher?.onChange(opener.open) : undefined),
    [failed, host, opener],
  );
  return { ...opener, outcome };
}
