import type { Metadata } from 'next'
import type { ReactNode } from 'react'
import { ALERT_RETENTION_DAYS, PUSH_EXPIRY_HOURS } from '@/lib/alerts/retention'

export const metadata: Metadata = { title: 'Privacy' }

interface StoredItemProps {
  title: string
  retention: string
  children: ReactNode
}

function StoredItem({ title, retention, children }: StoredItemProps): ReactNode {
  return (
    <div className="row">
      <h3>{title}</h3>
      <p>{children}</p>
      <p className="note">{retention}</p>
    </div>
  )
}

export default function PrivacyStatement(): ReactNode {
  return (
    <>
      <h1>Privacy</h1>
      <p>
        Southerly has no accounts, advertising, analytics or cookies. To send alerts, the server
        stores the names and locations of the places you watch, linked to a random identifier.
      </p>

      <section className="card">
        <h2>What the server stores</h2>
        <StoredItem
          title="Your copy of the app"
          retention="Kept until you choose “Reset all data”."
        >
          A one-way hash of the random identifier that the app creates, when it was first stored,
          your phone’s platform (iOS or Android), and its push token if it has one.
        </StoredItem>
        <StoredItem
          title="Places you watch"
          retention="Kept until you switch the watch off or delete the place. A watch never lapses by itself."
        >
          Each place’s name, identifier, location, time zone and alert settings, when you saved
          them, and when it last had a PM2.5 alert. If you watch your current location, the server
          holds only the latest one, rounded to about 100 metres.
        </StoredItem>
        <StoredItem
          title="Your alerts"
          retention={`Kept for ${ALERT_RETENTION_DAYS} days. A push that cannot be sent is retried for up to ${PUSH_EXPIRY_HOURS} hours.`}
        >
          Which place each alert was for, the fire or reading and its distance, and when the alert
          was raised and sent.
        </StoredItem>
        <StoredItem
          title="Places you no longer watch"
          retention={`Kept for ${ALERT_RETENTION_DAYS} days after the watch ends.`}
        >
          The place’s name, identifier and time zone, only if earlier alerts refer to it. Its
          location, settings and unsent alerts are deleted at once.
        </StoredItem>
        <StoredItem title="Counts of recent changes" retention="Kept for under two hours.">
          To limit misuse, how many changes came from a hash of your identifier and, separately,
          from a hash of your IP address.
        </StoredItem>
      </section>

      <section className="card">
        <h2>What it does not store</h2>
        <p>
          Places that you save but do not watch are kept on your phone only. To show a place, your
          current location or the map, the app sends the coordinates or the area to the server, with
          its random identifier. It also does this in the background to refresh widgets. The server
          answers without storing them.
        </p>
        <p>The app reads your location only while it is open, and only if you allow it.</p>
        <p>The server’s logs hold no identifiers, push tokens, coordinates or place names.</p>
      </section>

      <section className="card">
        <h2>Who else receives data</h2>
        <p>
          Google Maps draws the map, so Google receives your IP address and the area you view, under{' '}
          <a href="https://policies.google.com/privacy">its own privacy policy</a>.
        </p>
        <p>
          If this server sends pushes, the services that carry them to your phone receive your push
          token and each alert, which names the place.
        </p>
        <p>
          Agencies and forecast providers receive nothing about you, unless you open a link to their
          websites.
        </p>
      </section>

      <section className="card">
        <h2>Deleting your data</h2>
        <p>
          In the app, open Settings and choose “Reset all data”. That erases your identifier, push
          token, watches and alerts from the server as soon as your phone is online. Uninstalling
          the app does not tell the server, so reset first.
        </p>
      </section>
    </>
  )
}
