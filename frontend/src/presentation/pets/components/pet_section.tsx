import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'

import { SectionHeader } from '../../components/section_header'
import { PetListCard } from './pet_list_card'

interface PetSectionProps {
  title: string
  detail?: string
  pets: Pet[]
}

export function PetSection({ title, detail, pets }: PetSectionProps): ReactNode {
  if (pets.length === 0) return null
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      {pets.map((pet) => (
        <PetListCard key={pet.id} pet={pet} />
      ))}
    </>
  )
}
