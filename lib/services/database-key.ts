/** `PRAGMA key` takes no bound parameter, and an empty key would turn encryption off. */
export function validateDatabaseKey(key: string): void {
  if (!/^[0-9a-f]{64}$/i.test(key)) throw new Error("key must be 64 hexadecimal digits");
}
