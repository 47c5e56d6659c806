import type { LocalDate, LocalDateTime, LocalMonth } from "@/lib/dates/localDate";

type DateValue = LocalMonth | LocalDate | LocalDateTime;

/** Hermes on iOS ignores the `calendar` option unless the locale names the same calendar. */
function addGregorianExtension(languageTag: string): string {
  const [baseTag, ...extensions] = languageTag.split("-u-");
  return [baseTag, "u-ca-gregory", ...extensions].join("-");
}

export function createDateFormatter(languageTag: string) {
  /** Wall-clock values are read and printed as UTC, so the device's zone cannot shift them. */
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (value: DateValue) => {
      format ??= new Intl.DateTimeFormat(addGregorianExtension(languageTag), {
        ...options,
        calendar: "gregory",
        timeZone: "UTC",
      });
      return format.format(new Date(value.includes("T") ? `${value}Z` : value));
    };
  }

  const formatDate = createFormat({ day: "numeric", month: "short", year: "numeric" });
  const formatDayAndMonth = createFormat({ day: "numeric", month: "short" });

  return {
    formatDate,
    formatDayAndMonth,
    /** Omits the year when it is the year of `today`. */
    formatShortDate: (value: DateValue, today: LocalDate) =>
      value.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(value) : formatDate(value),
    formatTime: createFormat({ hour: "numeric", minute: "2-digit" }),
    formatMonth: createFormat({ month: "long" }),
    formatShortMonth: createFormat({ month: "short" }),
    formatYear: createFormat({ year: "numeric" }),
    formatShortMonthAndYear: createFormat({ month: "short", year: "numeric" }),
    formatMonthAndYear: createFormat({ month: "long", year: "numeric" }),
  };
}
