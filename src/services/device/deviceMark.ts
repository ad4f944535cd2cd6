/** A file that no backup holds, so that books found without it have been restored. */
export const DEVICE_MARK = 'device/mark';
