import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { isNetworkError } from '@/api/api_error'
import type { Vaccine } from '@/domain/records'
import { getFileReference } from '@/sync/cache/file_cache'
import { useFileUri } from '@/sync/hooks/use_file'

import { AppText } from '../../components/app_text'
import { Banner } from '../../components/banner'
import { Card } from '../../components/card'
import { describeError } from '../../errors/describe_error'
import { StickerPhoto } from './sticker_photo'

interface StickerPhotoCardProps {
  vaccine: Vaccine
}

export function StickerPhotoCard({ vaccine }: StickerPhotoCardProps): ReactNode {
  const { t } = useTranslation(['sticker', 'common'])
  const { data: uri, error, refetch } = useFileUri(getFileReference(vaccine))
  if (!vaccine.sticker_key) return null

  return (
    <Card>
      <AppText variant="label">{t('photo')}</AppText>
      {error ? (
        <Banner
          tone="warning"
          message={isNetworkError(error) ? t('photoOffline') : describeError(error)}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      ) : (
        <StickerPhoto uri={uri} style={styles.photo} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1.7 } })
