import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Book, Pet } from '@/domain/records'
import { splitIntoChunks } from '@/domain/split_into_chunks'
import { useCanRecord } from '@/sync/hooks/use_household'
import { bookThemes } from '@/theme/book_themes'

import { LoadBoundary } from '../../errors/load_boundary'
import { StampGrid } from '../../stamps/components/stamp_grid'
import { StampSheet } from '../../stamps/components/stamp_sheet'
import { useStampAlbum } from '../../stamps/use_stamp_album'
import { useStampGridLayout } from '../../stamps/use_stamp_grid_layout'
import { useBookAccess } from '../use_book_access'
import { useGuideProgress } from '../use_guide_progress'
import { BookCover } from './book_cover'
import { BookLeaf } from './book_leaf'
import { ClosingLeaf } from './closing_leaf'
import { MomentsLeaf } from './moments_leaf'
import { PageTurner } from './page_turner'
import { StoryLeaf } from './story_leaf'
import { VaccineLeaf } from './vaccine_leaf'
import { WeightLeaf } from './weight_leaf'

/** The screen's header and page controls, and a page's heading and padding. */
const RESERVED_HEIGHT = 214
const RESERVED_WIDTH = 40
const LIST_ROW_HEIGHT = 76
const STAMP_CAPTION_HEIGHT = 76

interface PetBookProps {
  pet: Pet
  book: Book
}

export function PetBook({ pet, book }: PetBookProps): ReactNode {
  const { t } = useTranslation('stamps')
  const { width, height, fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const { columnCount, stampSize } = useStampGridLayout()
  const { album, state } = useStampAlbum(pet)
  const { appearance } = useBookAccess()
  const { completeStep } = useGuideProgress()
  const canClaim = useCanRecord(pet)
  const [selectedCode, setSelectedCode] = useState<string | null>(null)

  useEffect(() => completeStep('openBook'), [completeStep])

  const { theme } = appearance
  const selectedSlot = album.slots.find(({ definition }) => definition.code === selectedCode)
  const contentHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT
  const countRows = (rowHeight: number): number =>
    Math.max(2, Math.floor(contentHeight / rowHeight))
  const listRowCount = countRows(LIST_ROW_HEIGHT * fontScale)
  const stampRowCount = countRows(stampSize + STAMP_CAPTION_HEIGHT * fontScale)
  const { vaccines } = book
  const coverWidth = Math.min(width - RESERVED_WIDTH, contentHeight * 0.75)

  const pages = [
    <BookCover key="cover" pet={pet} appearance={appearance} width={coverWidth} />,
    <StoryLeaf key="story" pet={pet} appearance={appearance} />,
    ...splitIntoChunks(book.moments, listRowCount).map((moments, index) => (
      <MomentsLeaf key={`moments/${index}`} theme={theme} moments={moments} />
    )),
    ...(vaccines.length > 0 ? splitIntoChunks(vaccines, listRowCount) : [[]]).map((rows, index) => (
      <VaccineLeaf
        key={`vaccines/${index}`}
        theme={theme}
        vaccines={rows}
        rowCount={listRowCount}
      />
    )),
    <WeightLeaf key="weights" theme={theme} pet={pet} weights={book.weights} />,
    ...splitIntoChunks(album.slots, columnCount * stampRowCount).map((slots, index) => (
      <BookLeaf
        key={`stamps/${index}`}
        theme={theme}
        title={t('album.total', { earnedCount: album.earnedCount, slotCount: album.slotCount })}
        isFullWidth
      >
        <StampGrid
          slots={slots}
          rowHeight={contentHeight / stampRowCount}
          theme={bookThemes[theme]}
          canClaim={canClaim}
          onSelect={setSelectedCode}
        />
      </BookLeaf>
    )),
    <ClosingLeaf key="closing" theme={theme} pet={pet} />
  ]

  return (
    <LoadBoundary state={state}>
      <PageTurner pages={pages} theme={bookThemes[theme]} />
      {selectedSlot && (
        <StampSheet pet={pet} slot={selectedSlot} onClose={() => setSelectedCode(null)} />
      )}
    </LoadBoundary>
  )
}
