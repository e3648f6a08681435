/** A refusal whose `message` is written for the app's user and shown as is. */
export class UserError extends Error {}
