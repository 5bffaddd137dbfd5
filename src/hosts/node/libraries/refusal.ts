/** Why a command cannot be done, in words for the user. Any other error is shown with its stack. */
export class Refusal extends Error {}
