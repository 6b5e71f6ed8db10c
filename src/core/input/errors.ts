/** A rule said no. Unlike any other error's, its message is written for the user. */
export class UserError extends Error {
  override name = 'UserError';
}
