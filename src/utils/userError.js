/** A failure that the artist should read about. Its text is the translation `errors.<code>`. */
export class UserError extends Error {
  constructor(code, values = {}) {
    super(code);
    this.code = code;
    this.values = values;
  }
}
