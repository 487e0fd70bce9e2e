const { copyFile, mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')

const { withDangerousMod } = require('expo/config-plugins')

// notifee finds the icon by name at run time, so the resource shrinker sees no reference to it.
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n'

/** Adds `icon`, a white 96 x 96 PNG, as the Android drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res')
      const iconPath = path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png')
      const keepRulePath = path.join(resourceDirectory, 'raw/notification_icon_keep.xml')
      await mkdir(path.dirname(iconPath), { recursive: true })
      await mkdir(path.dirname(keepRulePath), { recursive: true })
      await copyFile(path.join(projectRoot, icon), iconPath)
      await writeFile(keepRulePath, KEEP_RULE)
      return modConfig
    }
  ])
}
