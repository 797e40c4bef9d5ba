/** Collects cleanup functions during start-up and runs them in reverse order. */
export class CleanupStack {
  private readonly cleanups: (() => unknown)[] = []

  add(cleanup: () => unknown): void {
    this.cleanups.push(cleanup)
  }

  /** Runs each cleanup once, even if an earlier one throws. */
  async runAll(): Promise<void> {
    const cleanup = this.cleanups.pop()
    if (!cleanup) return
    try {
      await cleanup()
    } finally {
      await this.runAll()
    }
  }
}

/** Calls `start` with a new stack, and runs the cleanups added so far if it throws. */
export async function startWithCleanup<Result>(
  start: (cleanups: CleanupStack) => Promise<Result>,
): Promise<Result> {
  const cleanups = new CleanupStack()
  try {
    return await start(cleanups)
  } catch (error) {
    await cleanups.runAll()
    throw error
  }
}
