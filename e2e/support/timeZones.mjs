/** Returns a time zone in which it is now between 9 and 10 am, so that a whole day lies ahead. */
export function getMorningTimeZone() {
  const hoursBehindUtc = ((new Date().getUTCHours() - 9 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
