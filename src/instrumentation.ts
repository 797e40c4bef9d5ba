/** Next.js calls this once when an API process starts. */
export async function register(): Promise<void> {
  if (process.env.NEXT_RUNTIME === 'nodejs') {
    const { appendPeerAddressToRequests, readTrustedProxyHops } =
      await import('./lib/api/client-address')
    // An invalid value fails at start-up instead of on the first write.
    readTrustedProxyHops(process.env)
    appendPeerAddressToRequests()
  }
}
