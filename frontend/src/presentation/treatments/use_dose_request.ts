import { useTranslation } from 'react-i18next'

import { ApiError, isNetworkError } from '@/api/api_error'
import type { Dose } from '@/domain/records'
import { sendTreatmentEdits } from '@/sync/doses/send_treatment_edits'
import { useAccount } from '@/sync/hooks/use_account'
import { createId } from '@/sync/session/create_id'

import { playHaptic } from '../components/haptics'
import { useConfirm } from '../components/use_confirm'
import { useDoseText } from './use_dose_text'

type SendRequest = (options: {
  path: { id: string }
  headers: { 'Idempotency-Key': string }
}) => Promise<Dose>

/** Shows a refusal that the user can overrule, and resolves to whether to send the request again. */
type ConfirmRefusal = (error: ApiError) => Promise<boolean> | undefined

type RequestDoseChange = (
  dose: Dose,
  sendRequest: SendRequest,
  confirmRefusal?: ConfirmRefusal
) => Promise<Dose | null>

/**
 * Returns the online-only flow that give, skip and undo share. It resolves to the server's row, or
 * to null after telling the user why the dose did not change.
 */
export function useDoseRequest(): RequestDoseChange {
  const { t } = useTranslation(['treatments', 'common'])
  const { engine, scheduler } = useAccount()
  const { describeMoment } = useDoseText()
  const confirm = useConfirm()

  async function showNotice(title: string, message: string): Promise<false> {
    playHaptic('warning')
    await confirm({ title, message, confirmLabel: t('common:actions.ok'), cancelLabel: null })
    return false
  }

  /** Resolves to whether to send the request again. */
  function explainFailure(error: ApiError): Promise<boolean> {
    if (isNetworkError(error)) {
      return confirm({
        illustration: 'offline',
        title: t('offline.title'),
        message: t('offline.message'),
        confirmLabel: t('common:actions.retry')
      })
    }
    if (error.status !== 409 || !error.body) throw error
    void scheduler.syncNow()
    const { given_by_name: name, given_at = '' } = error.body.details ?? {}
    if (error.body.code !== 'dose_already_given') {
      return showNotice(t('refused.title'), error.body.message)
    }
    const moment = describeMoment(given_at)
    return showNotice(t('alreadyGiven.title', { name }), t('alreadyGiven.message', { moment }))
  }

  return async (dose, sendRequest, confirmRefusal) => {
    // Every attempt has the same key, so a request whose response was lost is applied only once.
    const options = { path: { id: dose.id }, headers: { 'Idempotency-Key': createId() } }
    for (;;) {
      try {
        if (!(await sendTreatmentEdits(engine, dose.treatment_id))) {
          await showNotice(t('unsentEdit.title'), t('unsentEdit.message'))
          return null
        }
        const row = await sendRequest(options)
        await engine.replica.storeRow('doses', row)
        return row
      } catch (error) {
        if (!(error instanceof ApiError)) throw error
        if (!(await (confirmRefusal?.(error) ?? explainFailure(error)))) return null
      }
    }
  }
}
