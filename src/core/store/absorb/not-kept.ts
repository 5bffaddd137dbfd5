/** Something of the other library was not found here after it had been written. */
export class NotKept extends Error {}
