import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, type RefObject } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '../use_confirm'

/**
 * Asks before a screen with unsaved changes is removed by any means: its close button, the iOS
 * swipe or Android's back button. Set the returned ref to true to leave without the question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): RefObject<boolean> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const isFinishedRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isFinishedRef.current ||
      (await confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return isFinishedRef
}
