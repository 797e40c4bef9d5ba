import swiftLanguage from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

registerDynamicLanguage({ swift: swiftLanguage })

function listDescendants(node: SgNode): SgNode[] {
  return node.children().flatMap((child) => [child, ...listDescendants(child)])
}

/** Returns the line numbers of unparsable text, and of the zero-width tokens that mark missing text. */
export function findSyntaxErrorLines(source: string): number[] {
  const root = parse('swift', source).root()
  return [root, ...listDescendants(root)]
    .filter((node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    .map((node) => node.range().start.line + 1)
}

/** Returns each struct's property types by property name, such as `{ Place: { id: 'String' } }`. */
export function parseStructs(source: string): Record<string, Record<string, string>> {
  const declarations = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'class_declaration' } })
  return Object.fromEntries(
    declarations.map((declaration) => {
      const properties = declaration
        .findAll({ rule: { kind: 'property_declaration' } })
        .map((property) => [
          property.field('name').text(),
          property
            .find({ rule: { kind: 'type_annotation' } })
            .text()
            .replace(/^:\s*/, ''),
        ])
      return [declaration.field('name').text(), Object.fromEntries(properties)]
    }),
  )
}
