import { buildWebExport } from '../../../dev/browser/web-export'
import { buildApi } from '../../../dev/stack'

/** `SKIP_BUILD=app`, `api` or `app,api` reuses the previous build. */
export default async function buildTestTargets() {
  const skippedTargets = process.env.SKIP_BUILD?.split(',') ?? []
  if (!skippedTargets.includes('api')) await buildApi()
  if (!skippedTargets.includes('app')) await buildWebExport()
}
