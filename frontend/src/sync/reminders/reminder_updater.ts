import { createStore } from 'zustand/vanilla'

import type { PlannedNotification } from '@/domain/notification'
import type {
  NotificationPermission,
  NotificationScheduler
} from '@/platform/notification_scheduler'

import type { CatalogStore } from '../cache/catalog_store'
import { createCoalescedTask } from '../coalesced_task'
import type { PreferenceStore } from '../storage/preference_store'
import type { SyncEngine } from '../sync_engine'
import { REMINDER_ID_PREFIX } from './notification_text'
import { readNotifications } from './read_notifications'
import { REMINDER_OPTIONS } from './reminder_preferences'

interface ReminderUpdaterOptions {
  notifications: NotificationScheduler
  engine: SyncEngine
  catalog: CatalogStore
  preferences: PreferenceStore
  userId: string
}

export interface ReminderStatus {
  permission: NotificationPermission | null
  plannedCount: number
  hasFailed: boolean
}

/** Keeps the system's pending notifications equal to the reminder plan. */
export class ReminderUpdater {
  readonly status = createStore<ReminderStatus>(() => ({
    permission: null,
    plannedCount: 0,
    hasFailed: false
  }))
  readonly rebuild = createCoalescedTask(() =>
    this.options.engine.replica.mutex
      .runExclusive(() => this.applyPlan())
      .catch(() => this.status.setState({ hasFailed: true }))
  )
  /** What this process scheduled, by id. It starts empty, so a launch re-creates every alarm. */
  private readonly scheduledContent = new Map<string, string>()
  private isStopped = false

  constructor(private readonly options: ReminderUpdaterOptions) {
    const { engine, preferences } = options
    const rebuildUnlessPulling = (): void => {
      if (engine.status.getState().runningPullCount === 0) void this.rebuild()
    }
    engine.replica.reader.revisions.subscribe(rebuildUnlessPulling)
    engine.replica.outbox.edits.subscribe(() => void this.rebuild())
    engine.status.subscribe(rebuildUnlessPulling)
    preferences.values.subscribe(rebuildUnlessPulling)
  }

  async requestPermission(): Promise<void> {
    await this.options.notifications.requestPermission()
    await this.rebuild()
  }

  stop(): void {
    this.isStopped = true
  }

  private async applyPlan(): Promise<void> {
    const { notifications, engine, preferences, userId } = this.options
    const { catalog } = this.options.catalog.state.getState()
    if (this.isStopped || !catalog) return

    const { replica } = engine
    const options = preferences.getValue(REMINDER_OPTIONS)
    const permission = await notifications.getPermission()
    const pendingIds = (await notifications.listScheduledIds()).filter((id) =>
      id.startsWith(REMINDER_ID_PREFIX)
    )
    const pendingInstants = pendingIds.map((id) => Number(id.slice(REMINDER_ID_PREFIX.length)))
    const now = new Date()
    const plan = await readNotifications(
      { replica, catalog, userId, options, pendingInstants },
      now
    )

    // While a household is incomplete, a reminder may be absent from the plan and still be needed.
    if (
      Object.values(replica.cursors.positions.getState()).every((position) => position.isComplete)
    ) {
      const plannedIds = new Set(plan.map((notification) => notification.id))
      const staleIds = pendingIds.filter((id) => !plannedIds.has(id))
      if (staleIds.length > 0) await notifications.cancel(staleIds)
    }

    // An alarm that is already due is left to the system: scheduling it again could show it twice.
    const results = await Promise.allSettled(
      plan
        .filter(({ fireAt }) => fireAt > now.getTime())
        .map((notification) => this.scheduleIfChanged(notification, permission, pendingIds))
    )
    const hasFailed = results.some((result) => result.status === 'rejected')
    this.status.setState({ permission, plannedCount: plan.length, hasFailed })
  }

  private async scheduleIfChanged(
    notification: PlannedNotification,
    permission: NotificationPermission,
    pendingIds: string[]
  ): Promise<void> {
    // The permission decides the alarm type, so a change to it needs a new alarm.
    const content = JSON.stringify([notification, permission])
    const isCurrent = this.scheduledContent.get(notification.id) === content
    if (isCurrent && pendingIds.includes(notification.id)) return
    await this.options.notifications.schedule(notification)
    this.scheduledContent.set(notification.id, content)
  }
}
