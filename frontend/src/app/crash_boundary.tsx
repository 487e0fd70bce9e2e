import { Component, type ReactNode } from 'react'

import type { CrashReporter } from '@/platform/crash_reporter'

import { CrashPage } from './crash_page'

interface CrashBoundaryProps {
  crashReporter: CrashReporter
  children: ReactNode
}

export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportCrash(error)
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return <CrashPage onRetry={() => this.setState({ hasCrashed: false })} />
  }
}
