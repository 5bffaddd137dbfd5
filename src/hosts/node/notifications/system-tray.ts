import type { NotificationResponse } from '@/core/api/ports';
import type { DueNotification } from '@/hosts/shared/protocol';

/**
 * The operating system's notifications. No text goes on a command line, where the machine's other
 * users could read it.
 */
export interface SystemTray {
  isAvailable(): Promise<boolean>;
  show(
    notification: DueNotification,
    onAction: (action: NotificationResponse['action']) => void,
  ): Promise<void>;
  withdraw(id: string): Promise<void>;
  close(): void;
}
