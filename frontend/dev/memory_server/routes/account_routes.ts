import { randomUUID } from 'node:crypto'

import { createNotAuthenticatedError, HttpError } from '../http_error'
import { defineRoute, type Route } from '../route'

/** A stand-in identity token is `<provider>:<email>:<nonce>`. */
function readTokenEmail(identityToken: string): string {
  return identityToken.split(':')[1] ?? 'unknown@example.com'
}

export const accountRoutes: Route[] = [
  defineRoute('post', '/auth/code', ({ body }, { accounts }) => accounts.createCode(body.email)),

  defineRoute('post', '/auth/verify', ({ body }, { accounts }) => {
    if (accounts.codesByEmail.get(body.email) !== body.code) {
      throw new HttpError(400, { code: 'code_invalid', message: 'The code is not correct.' })
    }
    return accounts.signIn(body.email)
  }),

  defineRoute('post', '/auth/nonce', () => ({ nonce: randomUUID(), nonce_hash: randomUUID() })),

  ...(['/auth/apple', '/auth/google'] as const).map((path) =>
    defineRoute('post', path, ({ body }, { accounts }) =>
      accounts.signIn(readTokenEmail(body.identity_token))
    )
  ),

  defineRoute('post', '/auth/refresh', ({ body: { refresh_token } }, { accounts }) => {
    if (!accounts.findUser(refresh_token)) throw createNotAuthenticatedError()
    return { access_token: refresh_token, refresh_token }
  }),

  defineRoute('post', '/auth/sign-out', ({ token }, { accounts }) => {
    accounts.userIdsByToken.delete(token)
  }),

  defineRoute('get', '/me', ({ getUser }, { records }) => ({
    user: getUser(),
    household_ids: records.listHouseholdIds(getUser().id)
  })),

  defineRoute('patch', '/me', ({ body, getUser }, { accounts }) => {
    const { accepted_policy_version: acceptedPolicyVersion, ...changes } = body
    const user = { ...getUser(), ...changes }
    if (acceptedPolicyVersion) user.has_consented = true
    accounts.users.set(user.id, user)
    return user
  }),

  defineRoute('delete', '/me', ({ getUser }, { accounts }) => {
    accounts.users.delete(getUser().id)
  }),

  defineRoute('post', '/feedback', () => undefined)
]
