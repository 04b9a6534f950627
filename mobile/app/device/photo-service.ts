/** The methods that return a list of URIs return an empty one when the user cancels. */
export interface PhotoService {
  /** Resolves to false when the camera is denied or blocked. */
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<string[]>;
  /** Some Android pickers ignore `maxCount`, so the caller checks the length. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the result that was lost when Android killed the app behind the camera or picker. */
  recoverPhotos: () => Promise<string[]>;
  /** Resolves to the URI of an upright JPEG or PNG within the upload limits, in the cache directory. */
  compressPhoto: (uri: string) => Promise<string>;
  /** Deletes the copies that the picker and the compressor left in the cache directory. */
  deleteTemporaryPhotos: () => Promise<void>;
}
