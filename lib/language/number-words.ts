const UNITS =
  "zéro un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize dix-sept dix-huit dix-neuf".split(
    " ",
  );
const TENS = ["", "", "vingt", "trente", "quarante", "cinquante", "soixante"];

export const MAX_NUMBER = 1_000_000;

function spellBelowHundred(value: number): string {
  if (value < 20) return UNITS[value];
  if (value === 80) return "quatre-vingts";
  if (value > 80) return `quatre-vingt-${UNITS[value - 80]}`;
  const tens = Math.min(Math.floor(value / 10), 6);
  const remainder = value - tens * 10;
  if (remainder === 0) return TENS[tens];
  return `${TENS[tens]}${remainder % 10 === 1 ? " et " : "-"}${UNITS[remainder]}`;
}

function spellBelowThousand(value: number): string {
  const hundreds = Math.floor(value / 100);
  const remainder = value % 100;
  if (hundreds === 0) return spellBelowHundred(remainder);
  const hundredsText = hundreds === 1 ? "cent" : `${UNITS[hundreds]} cent`;
  if (remainder > 0) return `${hundredsText} ${spellBelowHundred(remainder)}`;
  return hundreds === 1 ? hundredsText : `${hundredsText}s`;
}

/** Spells an integer from 0 to 1,000,000 in the traditional orthography. */
export function spellNumber(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value > MAX_NUMBER) {
    throw new RangeError(`value must be an integer from 0 to ${MAX_NUMBER}, received ${value}`);
  }
  if (value === MAX_NUMBER) return "un million";
  const thousands = Math.floor(value / 1000);
  const remainder = value % 1000;
  if (thousands === 0) return spellBelowThousand(remainder);
  const multiplier = spellBelowThousand(thousands).replace(/(cent|vingt)s$/, "$1");
  const thousandsText = thousands === 1 ? "mille" : `${multiplier} mille`;
  return remainder === 0 ? thousandsText : `${thousandsText} ${spellBelowThousand(remainder)}`;
}

function spellFeminineNumber(value: number): string {
  return spellNumber(value).replace(/un$/, "une");
}

function addUnit(numberText: string, value: number, unit: string): string {
  return `${numberText} ${unit}${value > 1 ? "s" : ""}`;
}

/** Returns every correct reading of a euro price, the most usual first. */
export function spellPrice(totalCents: number): string[] {
  const euros = Math.floor(totalCents / 100);
  const cents = totalCents % 100;
  const eurosText =
    euros === MAX_NUMBER ? "un million d'euros" : addUnit(spellNumber(euros), euros, "euro");
  const centsText = addUnit(spellNumber(cents), cents, "centime");
  if (cents === 0) return [eurosText];

  const readings = [
    `${eurosText} ${spellNumber(cents)}`,
    `${eurosText} et ${centsText}`,
    `${eurosText} ${centsText}`,
  ];
  if (cents < 10) readings.push(`${eurosText} zéro ${spellNumber(cents)}`);
  return euros === 0 ? [centsText, `${centsText} d'euro`, ...readings] : readings;
}

function spellHours(hours: number): string {
  return addUnit(spellFeminineNumber(hours), hours, "heure");
}

function addMinutes(hoursText: string, minutes: number): string {
  return minutes === 0 ? hoursText : `${hoursText} ${spellFeminineNumber(minutes)}`;
}

/** Returns every correct 24-hour reading of a time, the most usual first. */
export function spellOfficialTime(hours: number, minutes: number): string[] {
  const reading = addMinutes(spellHours(hours), minutes);
  return minutes === 0 ? [reading] : [reading, addUnit(reading, minutes, "minute")];
}

function spellConversationalHours(hours: number): string {
  if (hours % 24 === 0) return "minuit";
  return hours === 12 ? "midi" : spellHours(hours % 12);
}

function listDayPeriods(hours: number): string[] {
  if (hours < 12) return ["du matin"];
  if (hours < 16) return ["de l'après-midi"];
  return hours < 19 ? ["de l'après-midi", "du soir"] : ["du soir"];
}

function spellIdiomaticTime(hours: number, minutes: number): string[] {
  const hoursText = spellConversationalHours(hours);
  const nextHoursText = spellConversationalHours(hours + 1);
  if (minutes === 15) return [`${hoursText} et quart`];
  if (minutes === 30)
    return hours % 12 === 0
      ? [`${hoursText} et demi`, `${hoursText} et demie`]
      : [`${hoursText} et demie`];
  if (minutes === 45) return [`${nextHoursText} moins le quart`, `${nextHoursText} moins quinze`];
  return minutes > 30 && minutes % 5 === 0
    ? [`${nextHoursText} moins ${spellNumber(60 - minutes)}`]
    : [];
}

/** Returns every correct conversational reading of a time, the most usual first. */
export function spellConversationalTime(hours: number, minutes: number): string[] {
  const readings = [
    ...spellIdiomaticTime(hours, minutes),
    addMinutes(spellConversationalHours(hours), minutes),
  ];
  const readingsWithPeriod = readings
    .filter((reading) => reading.includes("heure"))
    .flatMap((reading) => listDayPeriods(hours).map((period) => `${reading} ${period}`));
  return [...readings, ...readingsWithPeriod];
}
