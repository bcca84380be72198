/** The localStorage keys by which the panel and the tests steer the browser's stand-ins. */
export const SERVER_KEY = 'quoin-dev-server';
export const BIOMETRICS_KEY = 'quoin-dev-biometrics';
export const TEXT_SCALE_KEY = 'quoin-dev-text-scale';
/** JSON entries that the next start moves into the key-value store. */
export const SEED_KEY = 'quoin-dev-seed';
/** While this is set, the key-value store and the folders refuse every write. */
export const STORAGE_FULL_KEY = 'quoin-dev-storage-full';
/** While this is set, permission for the camera and the photo library is refused. */
export const CAMERA_DENIED_KEY = 'quoin-dev-camera-denied';

/** Sent to the app's window when the panel changes the network, as a phone would notice. */
export const NETWORK_EVENT = 'quoin-dev-network';
