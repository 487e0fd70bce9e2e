import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Pet, Vaccine } from '@/domain/records'

import { Banner } from '../../components/banner'
import { useEditRecord } from '../../records/use_edit_record'

interface MissingDateBannerProps {
  pet: Pet
  vaccine: Vaccine
}

export function MissingDateBanner({ pet, vaccine }: MissingDateBannerProps): ReactNode {
  const { t } = useTranslation('vaccines')
  const openForm = useEditRecord('vaccines', pet, vaccine)
  return (
    <Banner
      tone="warning"
      icon={CalendarPlus}
      title={t('noDate.title', { name: vaccine.name })}
      message={t('noDate.message')}
      action={openForm && { label: t('noDate.action'), onPress: openForm }}
    />
  )
}
