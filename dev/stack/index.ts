export { buildApi } from './build-api'
export { startStack, type Stack, type StackOptions } from './start-stack'
