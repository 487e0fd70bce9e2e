import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { object } from 'yup'

import { ApiError } from '@/api/api_error'
import { DeviceContext } from '@/platform/device_context'
import { DateField } from '@/presentation/components/form/date_field'
import { FormPage } from '@/presentation/components/form/form_page'
import * as rules from '@/presentation/components/form/form_rules'
import { SelectField } from '@/presentation/components/form/select_field'
import { TagListField } from '@/presentation/components/form/tag_list_field'
import { TextField } from '@/presentation/components/form/text_field'
import { TextInputField } from '@/presentation/components/form/text_input_field'
import { UiProvider } from '@/presentation/components/ui_provider'

import { createFakeDevice } from '../fakes/fake_device'

const Stack = createNativeStackNavigator()
const navigation = createNavigationContainerRef()
const initialValues = { name: '', tags: [], given_on: '2025-03-01', next_on: null, city: null }
const schema = object({
  name: rules.createNameRule(),
  tags: rules.createTagListRule(),
  next_on: rules.createLaterDateRule('given_on')
})
const cityOptions = 'Bogotá Cali Cúcuta Ibagué Medellín Neiva Pasto Pereira Tunja'
  .split(' ')
  .map((city) => ({ value: city, label: city }))

function renderForm(onSubmit = jest.fn().mockResolvedValue(undefined)): jest.Mock {
  render(
    <DeviceContext value={createFakeDevice()}>
      <UiProvider>
        <NavigationContainer
          ref={navigation}
          initialState={{ index: 1, routes: [{ name: 'List' }, { name: 'Form' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="List">{() => null}</Stack.Screen>
            <Stack.Screen name="Form">
              {() => (
                <FormPage
                  title="Formulario"
                  submitLabel="Guardar"
                  initialValues={initialValues}
                  validationSchema={schema}
                  onSubmit={onSubmit}
                >
                  <TextField name="name" label="Nombre" suggestions={['Drontal', 'Bravecto']} />
                  <TagListField name="tags" label="Alergias" />
                  <DateField name="next_on" label="Próxima" />
                  <SelectField name="city" label="Ciudad" options={cityOptions} />
                </FormPage>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
    </DeviceContext>
  )
  return onSubmit
}

async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text))
}

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

function getRouteName(): string | undefined {
  return navigation.getRootState()?.routes.at(-1)?.name
}

describe('FormPage', () => {
  it('submits trimmed values and leaves without asking', async () => {
    const onSubmit = renderForm()
    await typeText('Nombre', '  Toby ')
    await pressControl('Guardar')

    await waitFor(() => expect(getRouteName()).toBe('List'))
    expect(onSubmit.mock.calls).toEqual([[{ ...initialValues, name: 'Toby' }]])
  })

  it.each([
    ['   ', 'Completa este campo.'],
    ['a'.repeat(121), 'Usa máximo 120 caracteres.']
  ])('refuses an invalid name (%#)', async (name, expectedMessage) => {
    const onSubmit = renderForm()
    await typeText('Nombre', name)
    await pressControl('Guardar')

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(onSubmit).not.toHaveBeenCalled()
  })

  it('submits once after two quick presses', async () => {
    const onSubmit = renderForm()
    await typeText('Nombre', 'Toby')
    const button = screen.getByRole('button', { name: 'Guardar' })
    await act(async () => {
      fireEvent.press(button)
      fireEvent.press(button)
    })

    expect(onSubmit).toHaveBeenCalledTimes(1)
  })

  it('keeps the values after a failed save', async () => {
    renderForm(jest.fn().mockRejectedValue(new Error('write failed')))
    await typeText('Nombre', 'Toby')
    await pressControl('Guardar')

    expect(await screen.findByText('No se pudo guardar')).toBeOnTheScreen()
    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Toby')
  })

  it("shows the server's field error", async () => {
    const body = { code: 'invalid', message: 'Revisa los datos.', fields: { name: 'Ya existe.' } }
    renderForm(jest.fn().mockRejectedValue(new ApiError(400, body)))
    await typeText('Nombre', 'Toby')
    await pressControl('Guardar')

    expect(await screen.findByText('Ya existe.')).toBeOnTheScreen()
  })

  it.each([
    ['Seguir editando', 'Form'],
    ['Descartar', 'List']
  ])('answers "%s" to going back with changes by showing %s', async (answer, expectedRoute) => {
    renderForm()
    await typeText('Nombre', 'Toby')
    act(() => navigation.goBack())
    await pressControl(answer)

    expect(getRouteName()).toBe(expectedRoute)
  })

  it('closes an unchanged form at once', async () => {
    renderForm()
    await pressControl('Cerrar')

    expect(getRouteName()).toBe('List')
  })

  it('submits a tag that was typed but not added', async () => {
    const onSubmit = renderForm()
    await typeText('Nombre', 'Toby')
    await typeText('Alergias', 'pollo')
    await pressControl('Agregar a Alergias')
    await typeText('Alergias', 'ivermectina ')
    await pressControl('Guardar')

    expect(onSubmit.mock.lastCall[0].tags).toEqual(['pollo', 'ivermectina'])
  })

  it('fills a field from a matching suggestion', async () => {
    renderForm()
    await typeText('Nombre', 'bra')
    await pressControl('Bravecto')

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Bravecto')
  })

  it('refuses a next date that is not after the first one', async () => {
    renderForm()
    await pressControl(/^Próxima/)
    fireEvent.changeText(screen.getByTestId('date-time-picker-input'), '2025-03-01')
    await act(async () => fireEvent.press(screen.getByTestId('date-time-picker-confirm')))
    await pressControl('Guardar')

    expect(await screen.findByText('Debe ser posterior al 1 mar 2025.')).toBeOnTheScreen()
  })

  it('selects an option found without its accent', async () => {
    renderForm()
    await pressControl(/^Ciudad/)
    await typeText('Buscar', 'medellin')
    await pressControl(/.+/, 'radio')

    expect(screen.getByRole('button', { name: 'Ciudad: Medellín' })).toBeOnTheScreen()
  })
})

describe('the announcement of field errors', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility)
  const nameAnnouncement = 'Nombre: Completa este campo.'

  beforeEach(() => announce.mockClear())

  it('says only the first of several errors, with its label', async () => {
    renderForm()
    await typeText('Alergias', 'a'.repeat(121))
    await pressControl('Guardar')

    expect(await screen.findAllByRole('alert')).toHaveLength(2)
    expect(announce.mock.calls).toEqual([[nameAnnouncement]])
  })

  it('is repeated when the next submit fails too', async () => {
    renderForm()
    await pressControl('Guardar')
    await pressControl('Guardar')

    expect(announce.mock.calls).toEqual([[nameAnnouncement], [nameAnnouncement]])
  })

  it('is not repeated while another field is edited', async () => {
    renderForm()
    await pressControl('Guardar')
    await typeText('Alergias', 'pollo')

    expect(announce).toHaveBeenCalledTimes(1)
  })

  it("says the server's field error", async () => {
    const body = { code: 'invalid', message: 'Revisa los datos.', fields: { name: 'Ya existe.' } }
    renderForm(jest.fn().mockRejectedValue(new ApiError(400, body)))
    await typeText('Nombre', 'Toby')
    await pressControl('Guardar')

    expect(announce.mock.calls).toEqual([['Nombre: Ya existe.']])
  })

  it('says the error of a field outside a FormPage', () => {
    render(<TextInputField label="Correo" error="Revisa el correo." />)

    expect(announce.mock.calls).toEqual([['Correo: Revisa el correo.']])
  })

  it('has no live region, which Android would say too', () => {
    render(<TextInputField label="Correo" error="Revisa el correo." />)

    expect(screen.getByRole('alert')).not.toHaveProp('aria-live')
  })
})
