/** A refusal by one of the app's rules. Its message is written for the user, and shown as it is. */
export class UserError extends Error {
  override name = 'UserError';
}
