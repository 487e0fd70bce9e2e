import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { ThemeCode } from '@/domain/book_access'
import type { Pet } from '@/domain/records'
import { bookThemes } from '@/theme/book_themes'

import { BookLeaf } from './book_leaf'
import { LeafMessage } from './leaf_message'

interface ClosingLeafProps {
  theme: ThemeCode
  pet: Pet
}

/** The last page. An archived pet may have died, so its page promises no sequel. */
export function ClosingLeaf({ theme, pet }: ClosingLeafProps): ReactNode {
  const { t } = useTranslation('book')
  const key = pet.active || pet.is_deactivated_by_plan ? 'active' : 'archived'
  return (
    <BookLeaf theme={theme} title={t(`closing.${key}.title`)}>
      <LeafMessage
        theme={bookThemes[theme]}
        illustration="pets"
        message={t(`closing.${key}.message`, { name: pet.name })}
      />
    </BookLeaf>
  )
}
