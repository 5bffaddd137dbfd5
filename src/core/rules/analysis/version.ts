/** Raise it with any change to what `analyze` answers: stored text is then analysed again. */
export const RULES_VERSION = 2;
