import type { Bounds } from '@southerly/core'

/**
 * Australia with its seas, from the Cocos Islands to Norfolk Island and Macquarie Island.
 * A feed's position outside them, such as 0,0 or one with swapped axes, is invalid.
 */
export const AUSTRALIA_BOUNDS: Bounds = [96, -56, 169, -8]
