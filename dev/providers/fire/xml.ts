import { XMLBuilder } from 'fast-xml-parser'

const builder = new XMLBuilder({
  format: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  cdataPropName: '#cdata',
  suppressEmptyNode: true,
})

/** In `document`, a key that starts with `@` is an attribute and `#cdata` is a CDATA section. */
export function createXmlResponse(document: object): Response {
  const body = `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(document)}`
  return new Response(body, { headers: { 'Content-Type': 'application/xml' } })
}
