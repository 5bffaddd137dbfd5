import { useEffect, useState } from 'react';
import type { App } from '@/core/api';
import type { Ports } from '@/core/api/ports';
import { takeTurns } from '@/core/rules/turns';
import { openApp } from '@/core/services/open-app';
import { createPorts } from '@/hosts/host';
import { notificationTexts } from '@/i18n/notification-texts';

type Outcome = { app: App } | { error: unknown } | null;

interface Opener {
  open(): void;
  /** Keeps a damaged database aside, and opens a new one. */
  startAfresh(): void;
  close(): void;
}

function createOpener(report: (outcome: Outcome) => void): Opener {
  const inTurn = takeTurns();
  let ports: Ports | undefined;
  let app: App | undefined;

  async function close(): Promise<void> {
    await app?.close();
    app = undefined;
  }

  function open(afresh: boolean): void {
    inTurn(async () => {
      report(null);
      await close();
      ports ??= await createPorts();
      if (afresh) await ports.database.setAside();
      app = await openApp(ports, { notificationTexts });
      report({ app });
    }).catch((error: unknown) => report({ error }));
  }

  return {
    open: () => open(false),
    startAfresh: () => open(true),
    close: () => void inTurn(close),
  };
}

export function useOpenApp(): Opener & { outcome: Outcome } {
  const [outcome, setOutcome] = useState<Outcome>(null);
  const [opener] = useState(() => createOpener(setOutcome));
  useEffect(() => {
    opener.open();
    return opener.close;
  }, [opener]);
  return { ...opener, outcome };
}
