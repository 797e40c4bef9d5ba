export const EMERGENCY_NUMBER = '000'

/** With `EMERGENCY_LINE`, the footer of every screen of the app and every page of the server. */
export const DISCLAIMER =
  'Independent information, not an official warning or health-advice service. Follow your state or territory authorities.'

export const EMERGENCY_LINE = `In an emergency call ${EMERGENCY_NUMBER}.`
