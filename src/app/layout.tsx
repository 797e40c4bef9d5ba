import { DISCLAIMER, EMERGENCY_LINE } from '@southerly/core'
import type { Metadata, Viewport } from 'next'
import type { ReactNode } from 'react'
import './globals.css'

export const metadata: Metadata = {
  title: { default: 'Southerly', template: '%s · Southerly' },
  description: 'Australian air quality, smoke forecasts and fire watch.',
}

export const viewport: Viewport = { colorScheme: 'dark' }

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en-AU">
      <body>
        <header>
          {/* Plain links load the page again, so a status page is never shown from the router's cache. */}
          <nav className="column" aria-label="Pages">
            <span className="brand">Southerly</span>
            <a href="/status">Status</a>
            <a href="/privacy">Privacy</a>
          </nav>
        </header>
        <main className="column">{children}</main>
        <footer>
          <p className="column note">
            {DISCLAIMER} <strong>{EMERGENCY_LINE}</strong>
          </p>
        </footer>
      </body>
    </html>
  )
}
