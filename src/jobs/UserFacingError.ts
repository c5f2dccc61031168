/** An error whose cause the user can understand. `userMessage` is shown; `message` is not. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}
