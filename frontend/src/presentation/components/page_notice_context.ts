import { createContext, type ReactNode } from 'react'

/** An app-wide notice, such as the offline bar, that every PageHeader shows below itself. */
export const PageNoticeContext = createContext<ReactNode>(null)
