/** What a tap on a notification opens. */
export type NotificationTarget =
  | { kind: 'home'; householdId?: string }
  | { kind: 'dose'; householdId: string; petId: string; doseId: string }
  | {
      kind: 'due_item'
      householdId: string
      petId: string
      recordType: 'vaccines' | 'dewormings' | 'visits'
      recordId: string
    }

export interface PlannedNotification {
  /** Deterministic, so that scheduling the same notification again replaces it. */
  id: string
  /** Milliseconds since the Unix epoch. */
  fireAt: number
  /** `doses` is time-sensitive on iOS and high-importance on Android. */
  channel: 'doses' | 'due_dates'
  /** The channel's translated name, which Android shows in the system settings. */
  channelName: string
  title: string
  body: string
  target: NotificationTarget
}
