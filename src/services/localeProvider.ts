export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-AU`. */
  languageTag: string;
  /** An ISO 4217 code. */
  currency: string;
  uses24HourClock: boolean;
}

export interface LocaleProvider {
  getLocale(): DeviceLocale;
}
