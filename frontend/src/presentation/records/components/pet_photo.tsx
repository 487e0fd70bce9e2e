import type { ReactNode } from 'react'

import type { Pet } from '@/domain/records'
import { getFileReference } from '@/sync/cache/file_cache'
import { useFileUri } from '@/sync/hooks/use_file'

import { PetAvatar } from '../../components/pet_avatar'

interface PetPhotoProps {
  pet: Pet
  size?: number
  hasRing?: boolean
}

/** The pet's photo from the file cache, or its species glyph while there is none. */
export function PetPhoto({ pet, size, hasRing }: PetPhotoProps): ReactNode {
  const { data: photoUri } = useFileUri(getFileReference(pet))
  return <PetAvatar species={pet.species} photoUri={photoUri} size={size} hasRing={hasRing} />
}
