/** Thrown by an edit that would pass a limit or break the project. The message is for the user. */
export class EditRefusedError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'EditRefusedError';
  }
}
