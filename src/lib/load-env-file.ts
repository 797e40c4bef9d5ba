import { existsSync } from 'node:fs'

// Entry points import this module first, because the logger reads LOG_LEVEL on import.
// As in Next.js, a variable that is already set takes precedence over the file.
if (existsSync('.env')) process.loadEnvFile('.env')
