export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the app's temporary copy. The user's own file stays. */
  removeCopy(): void;
}

export interface DocumentPicker {
  /** Opens the system's file chooser. Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface TransferServices {
  documentPicker: DocumentPicker;
}
