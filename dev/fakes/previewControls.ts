/** localStorage keys that a developer or a test sets to control the browser preview. */
export const API_URL_KEY = 'preview/apiUrl';
/** With the value "denied", the app is refused the camera. With "failed", the request rejects. */
export const CAMERA_PERMISSION_KEY = 'preview/cameraPermission';

/** A `CustomEvent` on `window`. The open viewfinder reports its `detail` as a barcode payload. */
export const SCAN_EVENT = 'preview/scan';
/** A `CustomEvent` on `window`. Its `detail` is the phone's text size as a factor: 2 is 200%. */
export const FONT_SCALE_EVENT = 'preview/fontScale';
/** The localStorage key of SQL that runs once, at the next launch. The benchmarks fill the queue with it. */
export const STARTUP_SQL_KEY = 'preview/startup-sql';
