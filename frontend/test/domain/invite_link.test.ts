import { findInviteToken } from '@/domain/invite_link'

const TOKEN = '0123456789abcdef0123456789abcdef'
const URL = `https://api.alpelo.example/invite/${TOKEN}`

describe('findInviteToken', () => {
  it.each([
    ['a link', URL],
    ["the app's own scheme", `alpelo://invite/${TOKEN}`],
    ['a bare token', ` ${TOKEN}\n`],
    ['a chat message', `[14/1, 10:02] Camila: Únete a Casa Rincón: ${URL}. ¡Gracias!`],
    ['a message whose next word looks hexadecimal', `${URL} de Camila`],
    ['a message with another link first', `https://example.com/a y ${URL}`],
    ['a link with a query', `${URL}?language=en`],
    ['a link in capitals', URL.toUpperCase()],
    ['a link wrapped over two lines', `${URL.slice(0, 50)}\r\n${URL.slice(50)}`],
    ['a link with invisible marks', `\u200e${URL.slice(0, 50)}\u200b${URL.slice(50)}`]
  ])('reads %s', (_name, text) => {
    expect(findInviteToken(text)).toBe(TOKEN)
  })

  it.each([
    ['empty text', ''],
    ['a truncated link', URL.slice(0, -1)],
    ['another kind of link', `https://api.alpelo.example/vet/${TOKEN}`],
    ['a sign-in redirect', `alpelo://auth/apple?state=${TOKEN}`]
  ])('finds nothing in %s', (_name, text) => {
    expect(findInviteToken(text)).toBeNull()
  })
})
