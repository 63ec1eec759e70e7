/** Only a browser can unload the page, so this does nothing on a phone. */
export function useUnloadGuard(_isDirty: boolean): void {}
