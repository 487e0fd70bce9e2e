import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { BackHandler, Text } from 'react-native'

import { Sheet } from '@/presentation/components/sheet'
import { UiProvider } from '@/presentation/components/ui_provider'
import { useConfirm } from '@/presentation/components/use_confirm'
import { useSnackbar } from '@/presentation/components/use_snackbar'

const wrapper = UiProvider

function createPageWithSheet(isOpen: boolean, onClose = jest.fn()): ReactElement {
  return (
    <>
      <Text>Página</Text>
      <Sheet isOpen={isOpen} title="Opciones" onClose={onClose}>
        {null}
      </Sheet>
    </>
  )
}

/** The test renderer has no layout, so the library's animation never ends by itself. */
function finishSheetAnimation(): void {
  act(() => screen.UNSAFE_getByProps({ enablePanDownToClose: true }).props.onClose())
}

describe('overlays', () => {
  afterEach(() => jest.useRealTimers())

  it("closes a sheet on Android's back button without leaving the screen", () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    const onClose = jest.fn()
    render(
      <Sheet isOpen title="Opciones" onClose={onClose}>
        {null}
      </Sheet>,
      { wrapper }
    )
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean

    expect(handleBackPress()).toBe(true)
    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('hides the page from screen readers only while a sheet is open', async () => {
    render(createPageWithSheet(true), { wrapper })
    await screen.findByText('Opciones')
    expect(screen.queryByText('Página')).toBeNull()

    screen.rerender(createPageWithSheet(false))

    expect(screen.getByText('Página')).toBeOnTheScreen()
  })

  it('keeps a closed sheet mounted until its exit animation ends', async () => {
    render(createPageWithSheet(true), { wrapper })
    await screen.findByText('Opciones')

    screen.rerender(createPageWithSheet(false))
    expect(screen.getByText('Opciones', { includeHiddenElements: true })).toBeOnTheScreen()
    finishSheetAnimation()

    expect(screen.queryByText('Opciones', { includeHiddenElements: true })).toBeNull()
  })

  it('calls onClose after a sheet is dragged off the screen', async () => {
    const onClose = jest.fn()
    render(createPageWithSheet(true, onClose), { wrapper })
    await screen.findByText('Opciones')

    finishSheetAnimation()

    expect(onClose).toHaveBeenCalledTimes(1)
  })

  it('declines an open confirmation when another one is requested', async () => {
    const { result } = renderHook(useConfirm, { wrapper })
    const answers: Promise<boolean>[] = []
    act(() => void answers.push(result.current({ title: 'Primera', confirmLabel: 'Sí' })))
    act(() => void answers.push(result.current({ title: 'Segunda', confirmLabel: 'Sí' })))
    fireEvent.press(screen.getByRole('button', { name: 'Sí' }))

    expect(await Promise.all(answers)).toEqual([false, true])
  })

  it('gives a second snackbar its full duration', () => {
    // The renderer's clean-up awaits these queues, and never ends when they are faked.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
    const { result } = renderHook(useSnackbar, { wrapper })
    act(() => result.current({ message: 'Primero' }))
    act(() => jest.advanceTimersByTime(3000))
    act(() => result.current({ message: 'Segundo' }))
    act(() => jest.advanceTimersByTime(3000))

    expect(screen.getByText('Segundo')).toBeOnTheScreen()
  })
})
