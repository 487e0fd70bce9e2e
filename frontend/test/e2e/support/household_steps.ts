import type { Page } from '@playwright/test'
import type { TFunction } from 'i18next'

import type { Schemas } from '@/domain/records'

import type { AllNamespaces } from '../../support/translator'
import type { TestHousehold } from './test_household'

export interface HouseholdSteps {
  pressButton(name: string | RegExp): Promise<void>
  openTab(tab: 'home' | 'household'): Promise<void>
  /** Presses the open dialog's button. */
  confirm(name: string): Promise<void>
}

export function createHouseholdSteps(page: Page, t: TFunction<AllNamespaces>): HouseholdSteps {
  return {
    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),
    openTab: (tab) => page.getByRole('tab', { name: t(`common:tabs.${tab}`) }).click(),
    confirm: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click()
  }
}

/** Creates an invite as the owner. `path` launches the app as its link would. */
export async function createInvite(
  household: TestHousehold,
  fields: Partial<Schemas['InviteRequest']> = {}
): Promise<Schemas['CreatedInvite'] & { path: string }> {
  const body = { household_id: household.id, role: 'recorder', ...fields }
  const created = await household.owner.send<Schemas['CreatedInvite']>('post', '/invites', body)
  return { ...created, path: new URL(created.url).pathname }
}
