import { getFireLabel, type ActiveMonitor } from '@southerly/core'
import { html } from 'hono/html'
import { SOURCES } from '@/lib/sources/catalog'
import type { ProviderFault, Scenario, ScenarioFire } from '../scenario'
import { FIRE_TYPES } from './actions'

type Markup = ReturnType<typeof html>

export interface ControlPageProps {
  scenario: Scenario
  monitors: ActiveMonitor[]
  message?: string
  error?: string
}

const FAULT_LABELS: Record<ProviderFault, string> = {
  serverError: 'HTTP 500',
  htmlPage: 'HTML page with status 200',
  brokenTransfer: 'Broken transfer',
  oversizedBody: 'Oversized body',
  hang: 'No response (waits for the timeout)',
}

const STYLES = html`<style>
  :root {
    color-scheme: dark;
  }
  body {
    max-width: 44rem;
    margin: 2rem auto;
    padding: 0 1rem;
    background: #14100d;
    color: #f3ebe1;
    font:
      1rem/1.45 system-ui,
      sans-serif;
  }
  h1,
  h2 {
    margin: 0;
  }
  h2 {
    font-size: 1.1rem;
  }
  p {
    margin: 0.25rem 0 0;
    color: #b0a396;
  }
  section,
  .notice {
    margin-top: 12px;
    padding: 16px;
    border-radius: 12px;
    background: #211a15;
  }
  .notice {
    border: 1px solid #6cc3e0;
    color: inherit;
  }
  .notice[role='alert'] {
    border-color: #f4606a;
  }
  form {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    align-items: end;
    margin-top: 12px;
  }
  form > span {
    flex: 1;
    align-self: center;
  }
  label {
    display: grid;
    flex: 1 1 8rem;
    gap: 4px;
    color: #b0a396;
    font-size: 0.85rem;
  }
  input,
  select,
  button {
    box-sizing: border-box;
    height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: #2e251e;
    color: #f3ebe1;
    font:
      1rem system-ui,
      sans-serif;
  }
  input,
  select {
    width: 100%;
  }
  button {
    color: #6cc3e0;
    font-weight: 600;
    cursor: pointer;
  }
  button.primary {
    background: #6cc3e0;
    color: #14100d;
  }
</style>`

function renderSelect(label: string, name: string, options: string[][]): Markup {
  return html`<label>
    ${label}
    <select name="${name}">
      ${options.map(([value, text]) => html`<option value="${value}">${text}</option>`)}
    </select>
  </label>`
}

function renderFireRow(fire: ScenarioFire): Markup {
  return html`<form method="post" action="/control/withdrawFire">
    <input type="hidden" name="key" value="${fire.key}" />
    <span>${getFireLabel(fire)} near ${fire.locality}, ${fire.state}</span>
    ${fire.warningLevel !== 'emergency' && html`<button formaction="/control/raiseLevel">Raise level</button>`}
    <button>Withdraw</button>
  </form>`
}

function renderFireSection(scenario: Scenario): Markup {
  const typeOptions = Object.entries(FIRE_TYPES).map(([name, type]) => [name, getFireLabel(type)])
  return html`<section>
    <h2>Fires</h2>
    <form method="post" action="/control/startFire">
      <label>Place <input name="place" value="Katoomba, NSW" required /></label>
      ${renderSelect('Type', 'type', typeOptions)}
      <label
        >Km north of the place
        <input name="distanceKm" type="number" value="5" min="0" max="200" required
      /></label>
      <button class="primary">Start fire</button>
    </form>
    ${[...scenario.fires.values()].map(renderFireRow)}
  </section>`
}

function renderReadingSection(monitors: ActiveMonitor[]): Markup {
  const monitorOptions = monitors
    .toSorted((first, second) => first.name.localeCompare(second.name))
    .map(({ id, name, state, latest }) => [id, `${name}, ${state} (now ${latest.pm25})`])
  return html`<section>
    <h2>Air</h2>
    <p>
      After an alert, a place alerts again only once a reading has fallen below 80% of its
      threshold.
    </p>
    <form method="post" action="/control/setReading">
      ${renderSelect('Monitor', 'monitorId', monitorOptions)}
      <label
        >PM2.5 in µg/m³ <input name="pm25" type="number" value="120" min="0" step="0.1" required
      /></label>
      <button class="primary">Set reading</button>
    </form>
  </section>`
}

function renderFaultRow([sourceId, fault]: [string, ProviderFault]): Markup {
  return html`<form method="post" action="/control/restoreFeed">
    <input type="hidden" name="sourceId" value="${sourceId}" />
    <span>${sourceId}: ${FAULT_LABELS[fault]}</span>
    <button>Restore</button>
  </form>`
}

function renderFeedSection(scenario: Scenario): Markup {
  const sourceOptions = SOURCES.map(({ id, name }) => [id, `${id}: ${name}`])
  return html`<section>
    <h2>Feeds</h2>
    <p>
      A broken feed shows as failing at once. Its data reads as unavailable after three missed
      polls.
    </p>
    <form method="post" action="/control/breakFeed">
      ${renderSelect('Source', 'sourceId', sourceOptions)}
      ${renderSelect('Fault', 'fault', Object.entries(FAULT_LABELS))}
      <button class="primary">Break feed</button>
    </form>
    ${[...scenario.faults].map(renderFaultRow)}
  </section>`
}

export function renderControlPage({
  scenario,
  monitors,
  message,
  error,
}: ControlPageProps): Markup {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Southerly sample data</title>
        ${STYLES}
      </head>
      <body>
        <h1>Southerly sample data</h1>
        <p>Save a place in the app and switch its alerts on. Each change here is polled at once.</p>
        ${message && html`<p class="notice" role="status">${message}</p>`}
        ${error && html`<p class="notice" role="alert">${error}</p>`} ${renderFireSection(scenario)}
        ${renderReadingSection(monitors)} ${renderFeedSection(scenario)}
      </body>
    </html>`
}
