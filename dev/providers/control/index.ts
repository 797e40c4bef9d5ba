import { Hono } from 'hono'
import { csrf } from 'hono/csrf'
import { ZodError } from 'zod'
import type { Database } from '@/lib/db/client'
import { selectActiveMonitors } from '@/lib/db/monitors'
import { describeValidationError } from '@/lib/validation'
import type { DevWorker } from '../../worker'
import type { Scenario } from '../scenario'
import { CONTROL_ACTIONS, type ControlAction } from './actions'
import { renderControlPage } from './page'

export interface ControlOptions {
  scenario: Scenario
  sql: Database
  /** A getter, because the worker starts after the provider server that hosts this page. */
  getWorker(): Pick<DevWorker, 'pollSources' | 'sentPushes'>
}

/** Applies the action, polls the affected sources, and returns a summary for the page. */
async function runAction(
  action: ControlAction,
  form: unknown,
  { scenario, sql, getWorker }: ControlOptions,
): Promise<string> {
  const { pollSources, sentPushes } = getWorker()
  const previousPushCount = sentPushes.length
  const { sourceIds, message } = await action(form, scenario, sql)
  const failure = (await pollSources(sourceIds)).find((result) => result.status === 'failed')
  return failure
    ? `${message} The poll failed: ${failure.error}`
    : `${message} Pushes sent: ${sentPushes.length - previousPushCount}.`
}

/** Builds the page that scripts the stand-ins. Mount it at `/control`. */
export function createControlApp(options: ControlOptions): Hono {
  const { scenario, sql } = options
  const app = new Hono().use(csrf())

  app.get('/', async (context) => {
    const { message, error } = context.req.query()
    const monitors = await selectActiveMonitors(sql, scenario.getNow())
    return context.html(renderControlPage({ scenario, monitors, message, error }))
  })

  for (const [name, action] of Object.entries(CONTROL_ACTIONS)) {
    app.post(`/${name}`, async (context) => {
      const message = await runAction(action, await context.req.parseBody(), options)
      return context.redirect(`/control?${new URLSearchParams({ message })}`, 303)
    })
  }

  return app.onError((cause, context) => {
    const error = cause instanceof ZodError ? describeValidationError(cause) : cause.message
    return context.req.method === 'GET'
      ? context.text(error, 500)
      : context.redirect(`/control?${new URLSearchParams({ error })}`, 303)
  })
}
