function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** m:ss, or h:mm:ss from one hour. A duration above 0 is shown as at least one second. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = durationSec > 0 ? Math.max(1, Math.round(durationSec)) : 0;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
