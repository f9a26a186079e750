import type { PermissionStatus } from './reminders';

export type PhotoSource = 'camera' | 'library';

export type PickPhotoResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' } | { status: 'cameraDenied' };

export interface PhotoPicker {
  /** Requests the camera permission where needed. Rejects if the system picker fails. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  getCameraPermissionStatus(): Promise<PermissionStatus>;
  /** The temporary URI of a photo picked just before Android killed the app, else null. */
  getPendingPhotoUri(): Promise<string | null>;
}

/** Every `photoPath` matches PHOTO_PATH_PATTERN. A stored file is never modified. */
export interface PhotoStorage {
  /** Stores a JPEG of at most 2,048 px without metadata, and resolves to its `photoPath`. */
  importPhoto(temporaryUri: string): Promise<string>;
  /** The URI to display. Does no I/O; the file may be missing. */
  getPhotoUri(photoPath: string): string;
  listPhotoPaths(): Promise<string[]>;
  /** Resolves to null when the file is missing. */
  readPhoto(photoPath: string): Promise<Uint8Array | null>;
  /** A JPEG `data:` URI of at most `maximumSize` px, or null when the file is missing. */
  readPhotoAsDataUri(photoPath: string, maximumSize: number): Promise<string | null>;
  /** Creates the whole file or none of it. Rejects if `photoPath` exists. */
  writePhoto(photoPath: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the file is already missing. */
  deletePhoto(photoPath: string): Promise<void>;
}
