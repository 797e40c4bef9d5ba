import type { Hono } from 'hono'
import type { Scenario } from './scenario'

/** Builds one provider's routes, relative to the source's base URL. */
export type StandInFactory = (scenario: Scenario) => Hono

/** Stand-in factories keyed by source id. */
export type StandInRegistry = Record<string, StandInFactory>
