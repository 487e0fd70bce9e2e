import { defineScreen, type ScreenDefinition } from '../navigation/screen_definition'
import { BookPage } from './pages/book_page'

export type BookRoutes = {
  Book: { petId: string }
}

export const BOOK_SCREENS: ScreenDefinition[] = [defineScreen('Book', BookPage)]
