/** Random rather than sequential, so that ids stay unique when the app restarts on the same storage. */
export function createFakeId(): string {
  return crypto.randomUUID();
}
