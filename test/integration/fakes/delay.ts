/** Runs on Jest's fake timers, so killing the app abandons whatever waits on it. */
export async function delay(milliseconds: number) {
  if (milliseconds > 0) await new Promise((resolve) => setTimeout(resolve, milliseconds));
}
