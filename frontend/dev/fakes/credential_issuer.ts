import { strFromU8, strToU8 } from 'fflate'

import type { IdentityProviderName } from '@/platform/identity_providers'
import type { StoreTransaction } from '@/platform/store_billing'

import type { HttpTransport } from './http_transport'

type Receipt = Pick<StoreTransaction, 'store' | 'receipt'>

/** Stands in for Apple's and Google's servers. */
export interface CredentialIssuer {
  issueIdentityToken(provider: IdentityProviderName, email: string, nonce: string): Promise<string>
  issueReceipt(productId: string, householdId: string): Promise<Receipt>
}

/** Gets credentials that the development server accepts from its `/dev/` routes. */
export function createServerIssuer(apiUrl: string, sendRequest: HttpTransport): CredentialIssuer {
  async function postJson<Result>(path: string, payload: object): Promise<Result> {
    const { status, body } = await sendRequest({
      method: 'POST',
      url: apiUrl + path,
      headers: { 'Content-Type': 'application/json' },
      body: new Uint8Array(strToU8(JSON.stringify(payload)))
    })
    if (status >= 300) throw new Error(`POST ${path} answered ${status}: ${strFromU8(body)}`)
    return JSON.parse(strFromU8(body))
  }

  return {
    async issueIdentityToken(provider, email, nonce) {
      const payload = { provider, email, nonce }
      const result = await postJson<{ identity_token: string }>('/dev/identity-token', payload)
      return result.identity_token
    },
    issueReceipt: (productId, householdId) =>
      postJson('/dev/store/purchases', { product_id: productId, household_id: householdId })
  }
}
