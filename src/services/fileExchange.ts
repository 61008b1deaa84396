/** Moves files between the app and the rest of the phone. */
export interface FileExchange {
  /** Opens the share sheet. It resolves the same way whether the user shares or cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}
