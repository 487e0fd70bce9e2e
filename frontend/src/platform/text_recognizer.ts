export interface TextRecognizer {
  /** Returns the image's text with newline separators; empty when it contains none. */
  recognizeText(imageUri: string): Promise<string>
}
