import { type LocalDateTime, toInstant } from "@/lib/dates/localDate";

/** A clock that moves only when told to. */
export function createFakeClock(initialTime: LocalDateTime) {
  let timeMs = toInstant(initialTime).getTime();
  return {
    getNow: () => new Date(timeMs),
    setTime(time: LocalDateTime) {
      timeMs = toInstant(time).getTime();
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}
