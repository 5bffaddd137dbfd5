/** Words that name a secret. */
interface Labels {
  password: string;
  /** These also mean something else, as "pass" does. */
  maybePassword: string;
  oneTimeCode: string;
  /** A booking has a "confirmation code" too. */
  maybeOneTimeCode: string;
  /** Short codes that last, and the locks that take nothing else. */
  pin: string;
  /** A code of any sort. The words around it say which. */
  code: string;
  cardNumber: string;
  /** The digits on a card's back. */
  cardCheck: string;
  giftCard: string;
  recoveryCode: string;
  seedPhrase: string;
  key: string;
  maybeKey: string;
  /** Apps that list one-time codes. */
  authenticator: string;
}

/** Words that speak for a secret nearby. */
interface Evidence {
  network: string;
  /** What a user's name is called on a form. */
  account: string;
  /** Things that a code opens. */
  lock: string;
  /** A code that comes with these is kept for later, as a parcel's is. */
  lasting: string;
  /** A code that comes with these is used at once. */
  signIn: string;
  /** How soon a one-time code runs out. */
  shortLived: string;
  secrecy: string;
  /** What one does with a code: "enter 4821". */
  enter: string;
  wallet: string;
}

/** Words that speak against one. */
interface CounterEvidence {
  /** Subjects that speak against any vague code nearby: offers, errors and bookings. */
  otherTopic: string;
  /** Other things whose codes are no secrets. They count only as part of the name: "area code". */
  otherCode: string;
  /** Labels of other values, which say nothing of a code nearby. */
  otherValue: string;
  /** These announce the end of a card's or a phone's number. */
  lastDigits: string;
  /** Signs of an address whose postcode is called a PIN. */
  postal?: string;
  /** Signs of a queue, where a number is called by the word for a password. */
  queue?: string;
  /** Headings of harmless lists of words. */
  wordList: string;
  /** Phrases that hold one of the other words, and mean something else. */
  unrelated: string;
}

export type Role = keyof (Labels & Evidence & CounterEvidence);

/** All that the rules know of secrets in one language. Each list is parted by commas. */
export interface SecretWords {
  /**
   * Spaces and hyphens do not matter, and a leading `*` also matches the end of a compound. Where
   * two phrases overlap, the longer counts. One phrase may have several roles.
   */
  cues: Labels & Evidence & CounterEvidence;
  /** These state a value: "the password is". */
  is: string;
  /** Small words between a verb and its value: "is now", "est le". */
  adverbs: string;
  /** These may lead to a value, or to anything else: "changed it to". */
  leads: string;
  your: string;
  /** These ask for something, even with no question mark. */
  asks: string;
  /** Words that are said of a password, and are none: "incorrect". A leading `*` marks an ending. */
  notValues: string;
  /** How a sentence goes on after a password: "sunflower all lowercase". */
  afterValue: string;
  /** After a number, these make it a quantity. */
  units: string;
  /** Frequent words of three letters or more that no seed phrase has. */
  prose?: string;
}
