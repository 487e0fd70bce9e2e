import { useNavigation } from '@react-navigation/native'
import { FormikProvider, useFormik, type FormikProps, type FormikValues } from 'formik'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native'
import type { AnyObjectSchema } from 'yup'

import { spacing } from '@/theme/tokens'

import { describeError, getFieldErrors } from '../../errors/describe_error'
import { Banner } from '../banner'
import { Button } from '../button'
import { playHaptic } from '../haptics'
import { Page } from '../page'
import { createFieldRegistry, FieldRegistryContext, measureFieldOffsets } from './field_registry'
import { useDiscardGuard } from './use_discard_guard'

/**
 * Resolving to false keeps the form open, as after a declined confirmation. A rejection shows the
 * error's description, and the server's field errors at the fields of those names.
 */
type FormActionResult = Promise<unknown>

export interface DeleteAction {
  label: string
  onDelete: () => FormActionResult
  /** Leaves the form. Defaults to going back. */
  onDeleted?: () => void
}

export interface FormPageProps<Values> {
  title: string
  submitLabel: string
  initialValues: Values
  validationSchema: AnyObjectSchema
  /** Receives the values as cast by `validationSchema`, so text is trimmed. */
  onSubmit: (values: Values) => FormActionResult
  /** Leaves the form. Defaults to going back. */
  onSaved?: () => void
  deleteAction?: DeleteAction
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode)
}

export function FormPage<Values extends FormikValues>({
  title,
  submitLabel,
  initialValues,
  validationSchema,
  onSubmit,
  onSaved,
  deleteAction,
  children
}: FormPageProps<Values>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const isRunningRef = useRef(false)
  const [registry] = useState(createFieldRegistry)
  const [failureMessage, setFailureMessage] = useState<string | null>(null)

  const form = useFormik<Values>({
    initialValues,
    validationSchema,
    onSubmit: (values) =>
      runAction(() => onSubmit(validationSchema.cast(values, { assert: false })), onSaved)
  })
  const isFinishedRef = useDiscardGuard(form.dirty)

  async function scrollToFirstError(errors: object): Promise<void> {
    const invalidFields = registry.getState().fields.filter(({ name }) => name in errors)
    if (!contentRef.current || invalidFields.length === 0) return
    playHaptic('warning')
    const offsets = await measureFieldOffsets(invalidFields, contentRef.current)
    scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) })
  }

  function showFailure(error: unknown): void {
    const fields = getFieldErrors(error)
    setFailureMessage(describeError(error))
    Object.entries(fields).forEach(([name, fieldMessage]) => form.setFieldError(name, fieldMessage))
    void scrollToFirstError(fields)
  }

  async function runAction(
    action: () => FormActionResult,
    leaveForm = (): void => navigation.goBack()
  ): Promise<void> {
    // A second tap, during the action or the exit transition, would write the record twice.
    if (isRunningRef.current || isFinishedRef.current) return
    isRunningRef.current = true
    setFailureMessage(null)
    try {
      if ((await action()) === false) return
      isFinishedRef.current = true
      leaveForm()
    } catch (error) {
      showFailure(error)
    } finally {
      isRunningRef.current = false
    }
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss()
    void scrollToFirstError(await form.validateForm())
    await form.submitForm()
  }

  return (
    <Page
      title={title}
      leading="close"
      scrollViewRef={scrollViewRef}
      footer={
        <>
          {failureMessage !== null && (
            <Banner tone="danger" title={t('form.saveFailed')} message={failureMessage} />
          )}
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <FieldRegistryContext value={registry}>
          <View ref={contentRef} style={styles.content}>
            {typeof children === 'function' ? children(form) : children}
          </View>
        </FieldRegistryContext>
      </FormikProvider>
      {deleteAction && (
        <Button
          label={deleteAction.label}
          variant="dangerText"
          icon={Trash2}
          isDisabled={form.isSubmitting}
          onPress={() => void runAction(deleteAction.onDelete, deleteAction.onDeleted)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md }
})
