/** "Larkfield Pay · Leeds", leaving out whatever is missing. */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
): string => details.filter(Boolean).join(' · ');
