import { useFormikContext } from 'formik'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useFileUri } from '@/sync/hooks/use_file'
import { useHousehold } from '@/sync/hooks/use_household'
import { colors, radius, spacing } from '@/theme/tokens'

import { ActionSheet, type SheetAction } from '../../components/action_sheet'
import { AppText } from '../../components/app_text'
import { PetAvatar } from '../../components/pet_avatar'
import { Touchable } from '../../components/touchable'
import { useAction } from '../../errors/use_action'
import type { PetFormValues } from '../pet_form_values'
import { usePickPortrait, type PortraitSource } from '../use_pick_portrait'

export function PhotoField(): ReactElement {
  const { t } = useTranslation('pets')
  const { values, setFieldValue, setValues } = useFormikContext<PetFormValues>()
  const householdId = useHousehold().household.id
  const pickPortrait = usePickPortrait()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { photo_key: key, newPhotoUri } = values
  const { data: savedPhotoUri } = useFileUri(key ? { householdId, key, extension: 'jpg' } : null)
  const hasPhoto = key !== null || newPhotoUri !== null

  const pick = useAction(async (source: PortraitSource) => {
    const uri = await pickPortrait(source)
    if (uri) await setFieldValue('newPhotoUri', uri)
  })

  const sourceActions: SheetAction[] = [
    { label: t('photo.camera'), icon: Camera, onPress: () => pick.run('camera') },
    { label: t('photo.gallery'), icon: Images, onPress: () => pick.run('gallery') }
  ]
  const removeAction: SheetAction = {
    label: t('photo.remove'),
    icon: Trash2,
    isDestructive: true,
    onPress: () => void setValues({ ...values, photo_key: null, newPhotoUri: null })
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View>
          <PetAvatar
            species={values.species ?? 'other'}
            photoUri={newPhotoUri ?? savedPhotoUri}
            size={104}
            hasRing
          />
          <View style={styles.cameraBadge}>
            {pick.isRunning ? (
              <ActivityIndicator color={colors.onPrimary} />
            ) : (
              <Camera color={colors.onPrimary} size={18} />
            )}
          </View>
        </View>
        <AppText variant="label" color={colors.link}>
          {t(hasPhoto ? 'photo.change' : 'photo.add')}
        </AppText>
      </Touchable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('photo.title')}
        actions={hasPhoto ? [...sourceActions, removeAction] : sourceActions}
      />
    </>
  )
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: 0,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.primary
  }
})
