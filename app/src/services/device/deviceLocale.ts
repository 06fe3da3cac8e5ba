const deviceSettings = (): Intl.ResolvedDateTimeFormatOptions =>
  new Intl.DateTimeFormat().resolvedOptions();

/** A two-letter code such as `GB`, when the device's locale names a country. */
export const deviceCountry = (): string | undefined =>
  deviceSettings()
    .locale.split('-')
    .find(subtag => /^[A-Z]{2}$/.test(subtag));

/** An IANA name such as `Europe/London`. */
export const deviceTimeZone = (): string => deviceSettings().timeZone;
