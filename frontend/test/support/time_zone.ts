declare const setProcessTimeZone: (timeZone: string) => void

/** Sets the device's IANA time zone until the current test ends. The default is America/Bogota. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone)
}
