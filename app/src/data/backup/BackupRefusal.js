/** A file that will not be restored. `reason` is notABackup, damaged or newerFormat. */
export class BackupRefusal extends Error {
  constructor(reason, options) {
    super(`The backup was refused: ${reason}`, options);
    this.name = 'BackupRefusal';
    this.reason = reason;
  }
}
