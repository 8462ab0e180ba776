import fc from "fast-check";
import { toLocalDate } from "@/lib/dates";
import { buildMetDays } from "@/test/support/builders";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { listReminderDates } from "./reminder-dates";
import { computeBestStreak, computeStreak } from "./streak";
import { addStudyTime, splitAtMidnight } from "./study-time";

beforeEach(() => {
  setTimeZone("Asia/Phnom_Penh");
});

describe("study time", () => {
  test("an early morning counts for the local date", () => {
    expect(splitAtMidnight(Date.parse("2027-01-08T06:30+07:00"), 60_000)).toEqual([
      { date: "2027-01-08", durationMs: 60_000 },
    ]);
  });

  test("a period across midnight is split between the two dates", () => {
    expect(splitAtMidnight(Date.parse("2027-01-09T00:03+07:00"), 300_000)).toEqual([
      { date: "2027-01-08", durationMs: 120_000 },
      { date: "2027-01-09", durationMs: 180_000 },
    ]);
  });

  test.each([
    [999, false],
    [1000, true],
  ])("%i ms after 299 s of a 5-minute goal gives goalMet %s", (durationMs, expected) => {
    expect(
      addStudyTime({ date: "2027-01-08", seconds: 299, goalMinutes: 5, goalMet: false }, durationMs)
        .goalMet,
    ).toBe(expected);
  });
});

describe("streak", () => {
  const days = buildMetDays("2027-01-09", "2027-01-10", "2027-01-11");

  test.each([
    ["on the last met day", "2027-01-11", 3],
    ["before today's goal is met", "2027-01-12", 3],
    ["after a missed day", "2027-01-13", 0],
    ["after flying west into an earlier date", "2027-01-10", 2],
  ])("%s (%s) is %i", (_description, today, expected) => {
    expect(computeStreak(days, today)).toBe(expected);
  });

  test.each([
    ["2027-03-27", "2027-03-28", "2027-03-29"],
    ["2027-10-30", "2027-10-31", "2027-11-01"],
  ])("spans the daylight saving change after %s", (...dates) => {
    setTimeZone("Europe/Paris");
    expect(computeStreak(buildMetDays(...dates), dates[2])).toBe(3);
  });

  test("the best streak is the longest run", () => {
    expect(computeBestStreak({ ...days, ...buildMetDays("2027-01-13", "2027-01-14") })).toBe(3);
  });

  test("equals the run of met days in any time zone", () => {
    const timeZone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
    fc.assert(
      fc.property(
        timeZone,
        fc.nat(730),
        fc.integer({ min: 3, max: 22 }),
        fc.array(fc.boolean()),
        (zone, dayOffset, hours, isMetByDaysAgo) => {
          setTimeZone(zone);
          const getDate = (daysAgo: number) =>
            toLocalDate(new Date(2027, 0, dayOffset - daysAgo, hours));
          const metDates = isMetByDaysAgo.flatMap((isMet, daysAgo) =>
            isMet ? getDate(daysAgo) : [],
          );
          const expected = [...isMetByDaysAgo.slice(isMetByDaysAgo[0] ? 0 : 1), false].indexOf(
            false,
          );
          expect(computeStreak(buildMetDays(...metDates), getDate(0))).toBe(expected);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("reminder dates", () => {
  const SEVEN_PM = Date.parse("2027-01-08T19:00+07:00");

  test("start today if the goal is not met", () => {
    expect(listReminderDates(SEVEN_PM, "20:00", {})[0]).toEqual(new Date("2027-01-08T20:00+07:00"));
  });

  test("skip today once the goal is met", () => {
    expect(listReminderDates(SEVEN_PM, "20:00", buildMetDays("2027-01-08"))[0]).toEqual(
      new Date("2027-01-09T20:00+07:00"),
    );
  });

  test("skip a time that has passed", () => {
    expect(toLocalDate(listReminderDates(SEVEN_PM, "08:00", {})[0])).toBe("2027-01-09");
  });

  test("fall once on each of 60 days", () => {
    expect(new Set(listReminderDates(SEVEN_PM, "20:00", {}).map(toLocalDate)).size).toBe(60);
  });

  test("keep the local time across a daylight saving change", () => {
    setTimeZone("Europe/Paris");
    const dates = listReminderDates(Date.parse("2027-03-27T12:00Z"), "20:00", {});
    expect(dates.slice(0, 2)).toEqual([
      new Date("2027-03-27T19:00Z"),
      new Date("2027-03-28T18:00Z"),
    ]);
  });
});
