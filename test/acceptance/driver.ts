export type Role = 'button' | 'tab' | 'radio';

/** A device with the app freshly installed. Each step waits for what it needs, and rejects if that never comes. */
export interface Driver {
  start(): Promise<void>;
  /** Answers the request for access, on the last panel of the onboarding. */
  answerAccess(answer: 'allow' | 'deny'): Promise<void>;

  /** A control's name is matched whole, or up to a comma. */
  press(name: string, role?: Role): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** Sets the open reminder sheet to some minutes from now. */
  pickTime(minutes: number): Promise<void>;
  seeText(text: string): Promise<void>;
  seeControl(name: string): Promise<void>;
  seeHighlight(text: string): Promise<void>;

  takeScreenshot(text: string): Promise<void>;
  takeBlankScreenshots(count: number): Promise<void>;
  expectPhotos(count: number): Promise<void>;
  goOffline(): Promise<void>;
  wait(minutes: number): Promise<void>;
  expectNotifications(bodies: string[]): Promise<void>;
  tapNotification(): Promise<void>;
  /** Keeps the file that these steps make the app hand over. */
  saveFile(steps: () => Promise<void>): Promise<void>;
  /** Gives that file to the picker that these steps open. */
  pickFile(steps: () => Promise<void>): Promise<void>;
}

export function namePattern(name: string): RegExp {
  return new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(,.*)?$`, 's');
}
