/** Runs a command's main function. An error becomes one line on stderr and exit code 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main()
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with no message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error
    console.error(cause instanceof Error ? cause.message : String(cause))
    process.exitCode = 1
  }
}
