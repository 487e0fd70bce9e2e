import type { WebSocket } from 'ws'

import type { RecordType, Row } from '@/domain/records'

import type { ServerState } from './route'

const INVALID_TOKEN_CLOSE_CODE = 4401

/** Serves one connection to `/live`. */
export function serveLiveSocket(socket: WebSocket, { accounts, records }: ServerState): void {
  const sendMessage = (message: object): void => socket.send(JSON.stringify(message))

  socket.once('message', (data) => {
    const user = accounts.findUser(JSON.parse(String(data)).access_token)
    if (!user) return socket.close(INVALID_TOKEN_CLOSE_CODE)

    const publishChange = (recordType: RecordType, row: Row): void => {
      if (recordType === 'memberships' && 'user_id' in row && row.user_id === user.id) {
        sendMessage({ type: 'memberships_changed' })
      }
      if (records.listHouseholdIds(user.id).includes(row.household_id)) {
        sendMessage({ type: 'changed', household_id: row.household_id, version: row.version })
      }
    }
    records.on('change', publishChange)
    socket.on('close', () => records.off('change', publishChange))
    socket.on('message', () => sendMessage({ type: 'pong' }))
    sendMessage({ type: 'ready' })
  })
}
