import { useTranslation } from 'react-i18next'

import { useOutboxEdits } from '@/sync/hooks/use_outbox'
import { useRuntime } from '@/sync/hooks/use_runtime'

import { useConfirm } from '../components/use_confirm'
import { useAction } from '../errors/use_action'

/** Asks first, and says so when signing out would discard edits that the server does not have. */
export function useSignOut(): { run(): void; isRunning: boolean } {
  const { t } = useTranslation('settings')
  const runtime = useRuntime()
  const confirm = useConfirm()
  const pendingEditCount = useOutboxEdits().length
  const signOut = useAction(() => runtime.signOut())

  async function confirmSignOut(): Promise<void> {
    const losesEdits = pendingEditCount > 0
    const isConfirmed = await confirm({
      title: losesEdits
        ? t('signOut.pendingTitle', { count: pendingEditCount })
        : t('signOut.confirmTitle'),
      message: t(losesEdits ? 'signOut.pendingMessage' : 'signOut.confirmMessage'),
      confirmLabel: t(losesEdits ? 'signOut.discardAndSignOut' : 'signOut.confirm'),
      isDestructive: losesEdits
    })
    if (isConfirmed) signOut.run()
  }

  return { run: () => void confirmSignOut(), isRunning: signOut.isRunning }
}
