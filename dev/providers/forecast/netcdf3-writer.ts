const LIST_TAGS = { dimensions: 10, variables: 11, attributes: 12 }
const TYPE_CODES = { char: 2, float: 5, double: 6 }

export interface NetcdfVariable {
  name: string
  dimensions: string[]
  attributes: Record<string, string>
  values: Float32Array | Float64Array
}

export interface NetcdfFile {
  /** Lengths by name. */
  dimensions: Record<string, number>
  /** The variables whose first dimension is this one are interleaved, one record per step. */
  unlimitedDimension?: string
  variables: NetcdfVariable[]
}

function encodeInteger(value: number): Buffer {
  const bytes = Buffer.alloc(4)
  bytes.writeInt32BE(value)
  return bytes
}

/** A length, then the text padded to a multiple of 4 bytes. */
function encodeText(text: string): Buffer {
  const bytes = Buffer.from(text)
  const padding = Buffer.alloc((4 - (bytes.length % 4)) % 4)
  return Buffer.concat([encodeInteger(bytes.length), bytes, padding])
}

function encodeList(tag: number, items: Buffer[][]): Buffer {
  const prefix = [encodeInteger(items.length === 0 ? 0 : tag), encodeInteger(items.length)]
  return Buffer.concat([...prefix, ...items.flat()])
}

function encodeAttributes(attributes: Record<string, string>): Buffer {
  const items = Object.entries(attributes).map(([name, value]) => [
    encodeText(name),
    encodeInteger(TYPE_CODES.char),
    encodeText(value),
  ])
  return encodeList(LIST_TAGS.attributes, items)
}

function encodeBigEndian(values: NetcdfVariable['values']): Buffer {
  const bytes = Buffer.from(values.slice().buffer)
  return values instanceof Float32Array ? bytes.swap32() : bytes.swap64()
}

function getRecordCount({ dimensions, unlimitedDimension }: NetcdfFile): number {
  return unlimitedDimension ? dimensions[unlimitedDimension] : 0
}

function isRecordVariable(file: NetcdfFile, variable: NetcdfVariable): boolean {
  return variable.dimensions[0] === file.unlimitedDimension
}

/** `variables` are in storage order, and the first starts at the byte offset `dataOffset`. */
function encodeHeader(file: NetcdfFile, variables: NetcdfVariable[], dataOffset: number): Buffer {
  const dimensionNames = Object.keys(file.dimensions)
  const dimensionItems = dimensionNames.map((name) => [
    encodeText(name),
    encodeInteger(name === file.unlimitedDimension ? 0 : file.dimensions[name]),
  ])
  const variableItems: Buffer[][] = []
  let offset = dataOffset
  for (const variable of variables) {
    const { name, dimensions, attributes, values } = variable
    const blockCount = isRecordVariable(file, variable) ? getRecordCount(file) : 1
    const blockByteCount = values.byteLength / blockCount
    variableItems.push([
      encodeText(name),
      encodeInteger(dimensions.length),
      ...dimensions.map((dimension) => encodeInteger(dimensionNames.indexOf(dimension))),
      encodeAttributes(attributes),
      encodeInteger(values instanceof Float32Array ? TYPE_CODES.float : TYPE_CODES.double),
      encodeInteger(blockByteCount),
      encodeInteger(offset),
    ])
    offset += blockByteCount
  }
  return Buffer.concat([
    Buffer.from('CDF\x01'),
    encodeInteger(getRecordCount(file)),
    encodeList(LIST_TAGS.dimensions, dimensionItems),
    encodeAttributes({ title: 'Made-up sample data' }),
    encodeList(LIST_TAGS.variables, variableItems),
  ])
}

/** Encodes the netCDF-3 classic format, for floating-point variables with text attributes. */
export function encodeNetcdf3(file: NetcdfFile): Uint8Array<ArrayBuffer> {
  const fixedVariables = file.variables.filter((variable) => !isRecordVariable(file, variable))
  const recordVariables = file.variables.filter((variable) => isRecordVariable(file, variable))
  const blocks = fixedVariables.map(({ values }) => encodeBigEndian(values))
  const recordCount = getRecordCount(file)
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex++) {
    for (const { values } of recordVariables) {
      const valueCount = values.length / recordCount
      const offset = recordIndex * valueCount
      blocks.push(encodeBigEndian(values.subarray(offset, offset + valueCount)))
    }
  }
  const variables = [...fixedVariables, ...recordVariables]
  const headerByteCount = encodeHeader(file, variables, 0).byteLength
  return Buffer.concat([encodeHeader(file, variables, headerByteCount), ...blocks])
}
