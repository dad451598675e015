// Asking for it in a browser logs a warning.
export const HAS_NATIVE_DRIVER: boolean = false;
