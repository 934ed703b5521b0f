// Finds dates and times of day in a normalised line.
export interface CalendarDay {
  year?: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

export type DateMatch = { text: string } & (
  | { format: "relative"; daysAgo: number }
  /** `days` has several entries when the order of day, month and year is unclear. */
  | { format: "numeric" | "worded"; days: CalendarDay[] }
);

export interface ClockMatch {
  text: string;
  secondOfDay: number;
  /** True with "am", "pm" or an end time, which no duration has. */
  isUnmistakable: boolean;
  /** True when a lost "pm" would change the time. */
  dependsOnPeriod: boolean;
  /** True for "16:33 pm" and "0:06 am", which have a misread digit. */
  contradictsPeriod: boolean;
}

const MONTH_SOURCES = [
  "jan(?:uary?|uari|vier|v|eiro)?|ene(?:ro)?|gen(?:naio)?|sty(?:cznia)?|янв[а-я]*",
  "feb(?:ruary?|ruari|rero|braio)?|fev(?:rier|r|ereiro)?|lut(?:ego)?|фев[а-я]*",
  "mar(?:ch|zo?|s|co|ca|et)?|mrt|maart|мар[а-я]*",
  "apr(?:ile?)?|avr(?:il)?|abr(?:il)?|kwi(?:etnia)?|апр[а-я]*",
  "ma[yi]o?|mag(?:gio)?|mei|maja?|ма[яи]",
  "jun(?:e|io?|ho)?|juin|giu(?:gno)?|cze(?:rwca)?|июн[а-я]*",
  "jul(?:y|io?|ho)?|juil(?:let)?|lug(?:lio)?|lip(?:ca)?|июл[а-я]*",
  "aug(?:ust(?:us|i)?)?|aout|ago(?:sto)?|agu(?:stus)?|sie(?:rpnia)?|авг[а-я]*",
  "sep(?:t|tember|ti?embre)?|set(?:embro|tembre)?|wrz(?:esnia)?|сен[а-я]*",
  "o[ck]t(?:ober|[ou]bre)?|out(?:ubro)?|ott(?:obre)?|paz(?:dziernika)?|окт[а-я]*",
  "nov(?:ember|i?embre|embro)?|lis(?:topada)?|ноя[а-я]*",
  "de[czs](?:ember|embre|embro)?|dic(?:i?embre)?|gru(?:dnia)?|дек[а-я]*",
];
const MONTH_PATTERNS = MONTH_SOURCES.map((source) => new RegExp(`^(?:${source})$`));

const HOUR = "(?:[01]\\d|2[0-3]|\\d)";
/** Recognition often drops the space between a date and its time: `2025-04-0219:43`. */
const END = `(?=$|[^\\d:']|${HOUR}:[0-5]\\d)`;
const START = "(?<![\\d:']|\\d[.,])";
const YEAR = "(20\\d\\d)";
const MONTH = "(1[0-2]|0?[1-9])";
const DAY = "(3[01]|[12]\\d|0?[1-9])";
const MONTH_NAME = `(?<![a-zа-я])(${MONTH_SOURCES.join("|")})(?![a-zа-я])\\.?`;

const YEAR_FIRST = new RegExp(`${YEAR}[-/.] ?${MONTH}[-/.] ?${DAY}${END}\\.?`);
const EAST_ASIAN = new RegExp(`(?:${YEAR} ?[年년] ?)?${MONTH} ?[月월] ?${DAY} ?[日일]`);
const YEAR_LAST = new RegExp(`${START}${DAY}([-/.])${DAY}\\2(20\\d\\d|\\d\\d)${END}`);
const DAY_THEN_NAME = new RegExp(
  `${START}${DAY}(?:st|nd|rd|th|er|\\.)? ?(?:de )?${MONTH_NAME}(?:,? ?(?:de )?${YEAR}${END})?`,
);
const NAME_THEN_DAY = new RegExp(
  `(?:${YEAR} ?)?${MONTH_NAME} ?${DAY}(?!\\.\\d)${END}(?:st|nd|rd|th)?(?:[,.]? ?${YEAR}${END})?`,
);
export const MONTH_HEADING_PATTERN = new RegExp(`^${MONTH_NAME} ?(?:de )?${YEAR}\\W*$`);
const RELATIVE_DAYS = [
  /today|heute|aujourd'hui|\bhoy\b|hoje|oggi|vandaag|dzisiaj|hari ini|сегодня|今[日天]|오늘/,
  /yesterday|gestern|\bhier\b|\bayer\b|ontem|\bieri\b|gisteren|wczoraj|kemarin|вчера|昨[日天]|어제/,
];

const PM_WORDS = "午後|下午|晚上|傍晚|오후|pm";
const PERIOD_PREFIX = `(${PM_WORDS}|午前|上午|早上|凌晨|清晨|오전|\\bam)`;
const PERIOD_SUFFIX = "([ap])\\.? ?m(?![a-z])";
const CLOCK = `(?:${PERIOD_PREFIX} ?)?(?<![\\d:])(${HOUR}):([0-5]\\d)(?::([0-5]\\d))?(?!\\d)(?: ?${PERIOD_SUFFIX})?`;
const CLOCK_RANGE = new RegExp(`${CLOCK}( ?- ?${CLOCK}(?! ?(?:/|min)))?`);

function createDay(year: string | undefined, month = "", day = ""): CalendarDay {
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1;
  return {
    year: year === undefined ? undefined : 2000 + (Number(year) % 100),
    month: monthNumber,
    day: Number(day),
  };
}

function matchYearLast(line: string): DateMatch | undefined {
  const [text, first, separator, second, year] = YEAR_LAST.exec(line) ?? [];
  if (text === undefined) return undefined;
  // Some languages write a duration as 1.02.03.
  if (separator === "." && year?.length === 2 && !line.includes(":")) return undefined;
  const days = [createDay(year, second, first)];
  if (separator !== "." && Number(first) !== Number(second)) days.push(createDay(year, first, second));
  if (year?.length === 2 && first?.length === 2) days.push(createDay(first, second, year));
  return { text, format: "numeric", days: days.filter(({ month }) => month <= 12) };
}

export function matchDate(line: string): DateMatch | undefined {
  const yearFirst = YEAR_FIRST.exec(line);
  if (yearFirst) {
    return {
      text: yearFirst[0],
      format: "numeric",
      days: [createDay(yearFirst[1], yearFirst[2], yearFirst[3])],
    };
  }
  const eastAsian = EAST_ASIAN.exec(line);
  if (eastAsian) {
    return {
      text: eastAsian[0],
      format: "worded",
      days: [createDay(eastAsian[1], eastAsian[2], eastAsian[3])],
    };
  }
  const dayFirst = DAY_THEN_NAME.exec(line);
  if (dayFirst) {
    return { text: dayFirst[0], format: "worded", days: [createDay(dayFirst[3], dayFirst[2], dayFirst[1])] };
  }
  const nameFirst = NAME_THEN_DAY.exec(line);
  if (nameFirst) {
    const [text, leadingYear, month, day, trailingYear] = nameFirst;
    return { text, format: "worded", days: [createDay(leadingYear ?? trailingYear, month, day)] };
  }
  const daysAgo = RELATIVE_DAYS.findIndex((pattern) => pattern.test(line));
  return matchYearLast(line) ?? (daysAgo < 0 ? undefined : { text: "", format: "relative", daysAgo });
}

/** The first time of day in `line`; of a range, its start. */
export function matchClock(line: string): ClockMatch | undefined {
  const [text, prefix, hourText = "", minute, second = "0", suffix, range, , endHour, , , endSuffix] =
    CLOCK_RANGE.exec(line) ?? [];
  if (text === undefined) return undefined;

  const hour = Number(hourText);
  const hasPeriod = (prefix ?? suffix ?? endSuffix) !== undefined;
  // In "11:30 - 12:20 pm" the start lies in the other half of the day.
  const crossesNoonOrMidnight = hour % 12 > Number(endHour) % 12;
  const isPm = prefix
    ? PM_WORDS.includes(prefix)
    : suffix
      ? suffix === "p"
      : (endSuffix === "p") !== crossesNoonOrMidnight;
  const hourOfDay = hasPeriod && hour <= 12 ? (hour % 12) + (isPm ? 12 : 0) : hour;
  return {
    text,
    secondOfDay: hourOfDay * 3600 + Number(minute) * 60 + Number(second),
    isUnmistakable: hasPeriod || range !== undefined,
    dependsOnPeriod: !hasPeriod && hour <= 12 && !hourText.startsWith("0"),
    contradictsPeriod:
      (hasPeriod && hour > 12 && !(prefix && isPm)) || (suffix !== undefined && hourText === "0"),
  };
}
