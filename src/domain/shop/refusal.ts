/** A change or file that the rules do not allow. Its message is written for the shopkeeper. */
export class Refusal extends Error {
  constructor(
    message: string,
    /** The form field that the message belongs beside. */
    readonly field?: string,
  ) {
    super(message);
  }
}
