/** A file that cannot be imported. `message` names the cause and is shown to the user. */
export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
}
