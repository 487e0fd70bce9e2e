import { defineRoute, type Route } from '../route'

export const settingsRoutes: Route[] = [
  defineRoute('post', '/feedback', ({ getUser }) => {
    getUser()
  }),

  defineRoute('delete', '/me', ({ getUser }, { accounts }) => {
    accounts.users.delete(getUser().id)
  })
]
