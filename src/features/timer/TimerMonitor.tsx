export function TimerMonitor(): null {
  return null;
}
