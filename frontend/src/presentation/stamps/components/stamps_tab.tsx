import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet } from '@/domain/records'
import { splitIntoChunks } from '@/domain/split_into_chunks'
import type { StampSlot } from '@/domain/stamp_album'
import { useCanRecord } from '@/sync/hooks/use_household'
import { bookThemes } from '@/theme/book_themes'

import { AlbumSheet } from '../../book/components/album_sheet'
import { useBookAccess } from '../../book/use_book_access'
import { SegmentedControl } from '../../components/segmented_control'
import { RecordTabList } from '../../records/components/record_tab_list'
import { useStampAlbum } from '../use_stamp_album'
import { AlbumSummary } from './album_summary'
import { MilestoneRow } from './milestone_row'
import { StampGrid } from './stamp_grid'
import { StampSheet } from './stamp_sheet'

/** Fills whole rows with two columns and with three. */
const SLOTS_PER_SHEET = 12
const VIEWS = ['album', 'milestones'] as const

type Item = { key: string } & ({ slots: StampSlot[] } | { milestone: StampSlot })

interface StampsTabProps {
  pet: Pet
}

export function StampsTab({ pet }: StampsTabProps): ReactNode {
  const { t } = useTranslation('stamps')
  const { album, state } = useStampAlbum(pet)
  const { theme } = useBookAccess().appearance
  const canClaim = useCanRecord(pet)
  const [view, setView] = useState<(typeof VIEWS)[number]>('album')
  const [selectedCode, setSelectedCode] = useState<string | null>(null)
  const selectedSlot = album.slots.find(({ definition }) => definition.code === selectedCode)

  const items: Item[] =
    view === 'album'
      ? splitIntoChunks(album.slots, SLOTS_PER_SHEET).map((slots, index) => ({
          key: `${index}`,
          slots
        }))
      : album.slots
          .filter(({ rule }) => !rule)
          .map((milestone) => ({ key: milestone.definition.code, milestone }))

  function renderItem(item: Item): ReactElement {
    if ('milestone' in item) {
      const onPress = (): void => setSelectedCode(item.key)
      return <MilestoneRow slot={item.milestone} canClaim={canClaim} onPress={onPress} />
    }
    return (
      <AlbumSheet theme={theme}>
        <StampGrid
          slots={item.slots}
          theme={bookThemes[theme]}
          canClaim={canClaim}
          onSelect={setSelectedCode}
        />
      </AlbumSheet>
    )
  }

  return (
    <>
      <RecordTabList
        pet={pet}
        state={state}
        items={items}
        renderItem={renderItem}
        getKey={({ key }) => key}
        getItemType={() => view}
        header={
          <>
            <AlbumSummary pet={pet} album={album} />
            <SegmentedControl
              label={t('views.label')}
              options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </>
        }
      />
      {selectedSlot && (
        <StampSheet pet={pet} slot={selectedSlot} onClose={() => setSelectedCode(null)} />
      )}
    </>
  )
}
