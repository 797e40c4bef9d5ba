import type { MapForecast } from '@southerly/core'
import type { ApiClient } from '../api/client'
import type { CacheFiles } from '../services'

const MAX_CACHED_AREA_COUNT = 60
const AREA_FILE_PATTERN = /map.features/

function getImageFileName(imagePath: string): string {
  return imagePath.replaceAll('/', '_')
}

export function findCachedImage(files: CacheFiles, imagePath: string): string | null {
  return files.getImageUri(getImageFileName(imagePath))
}

/** Downloads and stores an image. Returns its local URI, or its address if storage is full. */
export async function downloadImage(
  { http }: Pick<ApiClient, 'http'>,
  files: CacheFiles,
  imagePath: string,
): Promise<string> {
  const { data, headers } = await http.get<ArrayBuffer>(imagePath, { responseType: 'arraybuffer' })
  // An image is never downloaded again, so a Wi-Fi sign-in page must not be stored as one.
  if (headers['content-type'] !== 'image/png')
    throw new Error(`Expected image/png from ${imagePath}, received ${headers['content-type']}`)
  try {
    files.writeImage(getImageFileName(imagePath), new Uint8Array(data))
  } catch {
    // Storage is full.
  }
  return findCachedImage(files, imagePath) ?? http.getUri({ url: imagePath })
}

/** Deletes the images of past hours and replaced runs, and all but the most recently loaded areas. */
export function pruneMapCache(files: CacheFiles, forecasts: MapForecast[]): void {
  const listedNames = new Set(
    forecasts.flatMap(({ hours }) => hours.map(({ imagePath }) => getImageFileName(imagePath))),
  )
  const names = files
    .listFiles()
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs)
    .map(({ name }) => name)
  const oldImageNames = names.filter((name) => name.endsWith('.png') && !listedNames.has(name))
  const oldAreaNames = names
    .filter((name) => AREA_FILE_PATTERN.test(name))
    .slice(MAX_CACHED_AREA_COUNT)
  for (const name of [...oldImageNames, ...oldAreaNames]) files.deleteFile(name)
}
