import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Download from 'lucide-react-native/icons/download'
import Images from 'lucide-react-native/icons/images'
import Share2 from 'lucide-react-native/icons/share-2'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'
import type { ExportResult } from '@/sync/export/account_export'

import { PageIntro } from '../../components/page_intro'
import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { useToday } from '../../components/use_now'
import { describeError } from '../../errors/describe_error'
import { useAction } from '../../errors/use_action'
import { ExportProgressCard } from '../components/export_progress_card'
import { useAccountExport } from '../use_account_export'

const CONTENTS = [
  { name: 'records', icon: ClipboardList, tone: 'vaccine' },
  { name: 'files', icon: Images, tone: 'document' },
  { name: 'account', icon: UserRound, tone: 'primary' }
] as const

export function ExportPage(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { shareSheet } = useDevice()
  const today = useToday()
  const share = useAction(({ zipPath }: ExportResult) =>
    shareSheet.shareFile({
      path: zipPath,
      fileName: `AlPelo-${today}.zip`,
      contentType: 'application/zip'
    })
  )
  const { state, start, cancel } = useAccountExport(share.run)

  function renderButton(): ReactElement {
    switch (state.status) {
      case 'idle':
        return <Button label={t('export.start')} icon={Download} onPress={start} />
      case 'running':
        return <Button label={t('common:actions.cancel')} variant="outline" onPress={cancel} />
      case 'failed':
        return <Button label={t('common:actions.retry')} onPress={start} />
      case 'finished':
        return (
          <Button label={t('export.share')} icon={Share2} onPress={() => share.run(state.result)} />
        )
    }
  }

  return (
    <Page title={t('export.title')} footer={renderButton()}>
      <PageIntro
        illustration="documents"
        title={t('export.heading')}
        message={t('export.message')}
      />
      {state.status === 'running' && <ExportProgressCard progress={state.progress} />}
      {state.status === 'failed' && (
        <Banner tone="danger" title={t('export.failed')} message={describeError(state.error)} />
      )}
      {state.status === 'finished' && (
        <Banner
          tone="success"
          title={t('export.finished')}
          message={t('export.summary', {
            records: t('export.recordCount', { count: state.result.recordCount }),
            files: t('export.fileCount', { count: state.result.fileCount })
          })}
        />
      )}
      {state.status === 'finished' && state.result.missingFileCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.missingFiles', { count: state.result.missingFileCount })}
        />
      )}
      <MenuGroup>
        {CONTENTS.map(({ name, icon, tone }) => (
          <MenuRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`export.contents.${name}.title`)}
            subtitle={t(`export.contents.${name}.subtitle`)}
          />
        ))}
      </MenuGroup>
      <Note text={t('export.note')} />
    </Page>
  )
}
