import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getStringAsync } from 'expo-clipboard'

import { renderApp } from '../support/render_app'
import { buildUser } from '../support/row_builders'

jest.mock('expo-clipboard')

type RenderedApp = Awaited<ReturnType<typeof renderApp>>

const EMAIL = buildUser().email

function pressButton(app: RenderedApp, name: string): Promise<void> {
  return app.user.press(screen.getByRole('button', { name }))
}

async function openSignIn(script?: { identityOutcome: 'cancelled' | 'failed' }) {
  const app = await renderApp({ account: null, script })
  await pressButton(app, app.t('auth:onboarding.skip'))
  await screen.findByText(app.t('auth:signIn.title'))
  return app
}

async function submitEmail(app: RenderedApp, email: string): Promise<void> {
  await app.user.paste(screen.getByLabelText(app.t('auth:signIn.email')), email)
  await pressButton(app, app.t('auth:signIn.sendCode'))
}

async function openCodePage() {
  const app = await openSignIn()
  await submitEmail(app, EMAIL)
  await screen.findByText(app.t('auth:code.title'))
  const getInput = () => screen.getByLabelText(app.t('auth:code.label'))
  return { ...app, getInput, code: String(app.server.accounts.codesByEmail.get(EMAIL)) }
}

describe('sign-in', () => {
  test('the slides are shown only once', async () => {
    const { restart, t } = await openSignIn()

    await restart()

    expect(screen.getByText(t('auth:signIn.title'))).toBeOnTheScreen()
  })

  test('a revoked session leads to sign-in with an explanation', async () => {
    const { t } = await renderApp({
      prepare: ({ server }) => server.accounts.userIdsByToken.clear()
    })

    expect(await screen.findByText(t('auth:signIn.sessionExpired'))).toBeOnTheScreen()
  })

  test('an incomplete address is explained and not sent', async () => {
    const app = await openSignIn()

    await submitEmail(app, 'valentina@gmail')

    expect(await screen.findByText(app.t('auth:signIn.invalidEmail'))).toBeOnTheScreen()
    expect(app.server.listRequestBodies('post', '/auth/code')).toEqual([])
  })

  test("a refusal shows the server's message and keeps the address", async () => {
    const app = await openSignIn()
    const message = 'Too many attempts.'
    app.server.refuseRequests('post', '/auth/code', 429, { code: 'rate_limited', message })

    await submitEmail(app, EMAIL)

    expect(await screen.findByText(message)).toBeOnTheScreen()
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen()
  })

  test("a provider's failure names the provider", async () => {
    const app = await openSignIn({ identityOutcome: 'failed' })

    await pressButton(app, app.t('auth:signIn.continueWith.google'))

    expect(await screen.findByText(app.t('auth:signIn.providerFailed.google'))).toBeOnTheScreen()
  })

  test("closing a provider's sheet shows no error", async () => {
    const app = await openSignIn({ identityOutcome: 'cancelled' })
    const name = app.t('auth:signIn.continueWith.google')

    await pressButton(app, name)

    await waitFor(() => expect(app.server.listRequestBodies('post', '/auth/nonce')).toHaveLength(1))
    await screen.findByRole('button', { name, busy: false })
    expect(screen.queryByText(app.t('auth:signIn.providerFailed.google'))).toBeNull()
  })
})

describe('the code screen', () => {
  test('the paste button signs in with the code in the copied text', async () => {
    const app = await openCodePage()
    jest.mocked(getStringAsync).mockResolvedValue(`${app.code} is your AlPelo code`)

    await pressButton(app, app.t('auth:code.paste'))

    expect(await screen.findByText(app.t('common:tabs.settings'))).toBeOnTheScreen()
  })

  test('a wrong code is cleared and explained', async () => {
    const { getInput, code } = await openCodePage()

    fireEvent.changeText(getInput(), code === '000000' ? '111111' : '000000')

    expect(await screen.findByText('The code is not correct.')).toBeOnTheScreen()
    expect(getInput()).toHaveDisplayValue('')
  })

  test('a code entered offline is kept for a retry', async () => {
    const { getInput, code, goOffline, t } = await openCodePage()
    goOffline()

    fireEvent.changeText(getInput(), code)

    expect(await screen.findByText(t('sync:errors.needsConnection'))).toBeOnTheScreen()
    expect(getInput()).toHaveDisplayValue(code)
  })

  test('another code can be requested after 30 seconds', async () => {
    const app = await openCodePage()
    expect(screen.queryByText(app.t('auth:code.resend'))).toBeNull()

    jest.setSystemTime(Date.now() + 30_000)
    await app.user.press(await screen.findByRole('button', { name: app.t('auth:code.resend') }))

    await screen.findByText(app.t('auth:code.resent'))
    expect(app.server.listRequestBodies('post', '/auth/code')).toHaveLength(2)
  })
})

describe('consent', () => {
  const options = { account: { has_consented: false }, household: null }

  test('nothing is sent while the box is unchecked', async () => {
    const app = await renderApp(options)

    await pressButton(app, app.t('common:actions.continue'))

    expect(await screen.findByText(app.t('auth:consent.required'))).toBeOnTheScreen()
    expect(app.server.listRequestBodies('patch', '/me')).toEqual([])
  })

  test("consent is sent with the catalog's policy version", async () => {
    const app = await renderApp(options)

    await app.user.press(screen.getByRole('checkbox'))
    await pressButton(app, app.t('common:actions.continue'))

    await waitFor(() =>
      expect(app.server.listRequestBodies('patch', '/me')).toEqual([
        {
          display_name: app.account.display_name,
          accepted_policy_version: app.server.catalog.policy_version
        }
      ])
    )
  })
})
