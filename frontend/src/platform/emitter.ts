export interface Emitter<Event> {
  emit(event: Event): void
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    }
  }
}

/** An emitter that keeps the last event emitted without a subscriber for the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>()
  let listenerCount = 0
  let bufferedEvents: Event[] = []
  return {
    emit(event) {
      if (listenerCount === 0) bufferedEvents = [event]
      emitter.emit(event)
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener)
      listenerCount += 1
      bufferedEvents.splice(0).forEach((event) => listener(event))
      return () => {
        listenerCount -= 1
        unsubscribe()
      }
    }
  }
}
