import type { Schemas } from '@/domain/records'

import { createNotFoundError } from '../http_error'
import { defineRoute, type Route } from '../route'

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000

export const billingRoutes: Route[] = [
  defineRoute('get', '/households/{id}/subscription', ({ params }, { subscriptions }) => ({
    subscription: subscriptions.get(params.id ?? '') ?? null
  })),

  defineRoute('post', '/households/{id}/purchases', ({ params, body }, state) => {
    // The stand-in's receipt starts with the product id.
    const [productId = ''] = body.receipt.split(':')
    const plan = state.catalog.plans.find(({ products }) =>
      products.some(({ id }) => id === productId)
    )
    if (!plan) throw createNotFoundError()
    const subscription: Schemas['Subscription'] = {
      store: body.store,
      status: 'active',
      product_id: productId,
      renewal_product_id: productId,
      account_token: params.id ?? '',
      expires_at: new Date(Date.now() + PERIOD_MS).toISOString()
    }
    const changes = { plan: plan.code, plan_expires_at: subscription.expires_at }
    const household = state.records.updateRow('households', params.id, changes)
    state.subscriptions.set(household.id, subscription)
    return subscription
  }),

  defineRoute('post', '/households/{id}/active-pets', ({ params, body }, { records }) => {
    const pets = records.listRows('pets').filter((pet) => pet.household_id === params.id)
    for (const pet of pets.filter((row) => row.active || row.is_deactivated_by_plan)) {
      const active = body.pet_ids.includes(pet.id)
      records.updateRow('pets', pet.id, { active, is_deactivated_by_plan: !active })
    }
    records.updateRow('households', params.id, { needs_pet_selection: false })
  })
]
