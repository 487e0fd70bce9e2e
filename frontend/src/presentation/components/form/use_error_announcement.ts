import { FormikContext, type FormikContextType } from 'formik'
import { useContext, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

let hasAnnouncedInCommit = false

/** The effects of one commit run synchronously in tree order, so the topmost field calls first. */
function announceFirstInCommit(message: string): void {
  if (hasAnnouncedInCommit) return
  hasAnnouncedInCommit = true
  void Promise.resolve().then(() => {
    hasAnnouncedInCommit = false
  })
  AccessibilityInfo.announceForAccessibility(message)
}

/**
 * Has the screen reader say `label` and `error` when the error appears, and again after each submit
 * of the enclosing Formik form. Of several errors that appear together, only the first is said.
 */
export function useErrorAnnouncement(label: string | undefined, error: string | undefined): void {
  const form: FormikContextType<unknown> | undefined = useContext(FormikContext)
  const submitCount = form?.submitCount

  useEffect(() => {
    if (error) announceFirstInCommit(label ? `${label}: ${error}` : error)
  }, [label, error, submitCount])
}
