/** A request that the server understood and will not answer. Its message goes to the client. */
export class Refusal extends Error {
  name = 'Refusal';

  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
