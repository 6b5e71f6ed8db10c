/** A rule said no. Unlike any other error's, its message is written for the user. */
export class Refusal extends Error {
  override name = 'Refusal';
}
