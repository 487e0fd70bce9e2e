import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { AppearancePage } from './pages/appearance_page'
import { BookPage } from './pages/book_page'

export type BookRoutes = {
  Book: { petId: string }
  BookAppearance: { petId: string }
}

export const BOOK_SCREENS: ScreenDefinition[] = [
  defineScreen('Book', BookPage),
  defineScreen('BookAppearance', AppearancePage)
]
