import { createContext } from 'react'

import { spacing } from '@/theme/tokens'

/** The bottom padding that keeps a Page's scrolling content clear of its Fab and the home bar. */
export const PageBottomPaddingContext = createContext<number>(spacing.lg)
