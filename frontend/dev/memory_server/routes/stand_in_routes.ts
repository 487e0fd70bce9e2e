import type { Route } from '../route'

/** What the preview's stand-ins for Apple and Google ask of the development server. */
export const standInRoutes: Route[] = [
  {
    method: 'post',
    path: '/dev/identity-token',
    handle({ body }) {
      const { provider, email, nonce } = body as Record<string, string>
      return { identity_token: `${provider}:${email}:${nonce}` }
    }
  },
  {
    method: 'post',
    path: '/dev/store/purchases',
    handle({ body }) {
      const { product_id, household_id } = body as Record<string, string>
      return { store: 'apple', receipt: `${product_id}:${household_id}` }
    }
  }
]
