import Bug from 'lucide-react-native/icons/bug'
import FileText from 'lucide-react-native/icons/file-text'
import Pill from 'lucide-react-native/icons/pill'
import Scale from 'lucide-react-native/icons/weight'
import Stamp from 'lucide-react-native/icons/stamp'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Syringe from 'lucide-react-native/icons/syringe'
import Utensils from 'lucide-react-native/icons/utensils'
import Wallet from 'lucide-react-native/icons/wallet'

/** The icon of each record category. The keys are also tone names. */
export const RECORD_ICONS = {
  vaccine: Syringe,
  medicine: Pill,
  deworming: Bug,
  visit: Stethoscope,
  weight: Scale,
  feeding: Utensils,
  document: FileText,
  expense: Wallet,
  stamp: Stamp
}
