import { uniq } from 'es-toolkit';

const UNIT_WORDS: Record<string, string> = {
  '€': 'euros',
  '%': 'por ciento',
  km: 'kilómetros',
  kg: 'kilos',
  cm: 'centímetros',
};
const MINUTE_WORDS: Partial<Record<number, string>> = { 15: 'cuarto', 30: 'media' };
const CLOCK_TIME_PATTERN = /(\d{1,2}):(\d\d)/g;

function readTimeAfterHour(_time: string, hours: string, minutes: string): string {
  return minutes === '00' ? hours : `${hours} y ${MINUTE_WORDS[Number(minutes)] ?? minutes}`;
}

function readTimeBeforeHour(time: string, hours: string, minutes: string): string {
  const remainingMinutes = 60 - Number(minutes);
  if (remainingMinutes >= 30) return readTimeAfterHour(time, hours, minutes);
  return `${(Number(hours) % 12) + 1} menos ${MINUTE_WORDS[remainingMinutes] ?? remainingMinutes}`;
}

/** Returns the ways to say the times, prices and units in text, most literal first. Whole numbers stay as digits. */
export function listNumberReadings(text: string): string[] {
  const normalizedText = text.normalize('NFKC').replace(/(\d)\.(?=\d{3}\b)/g, '$1');
  const readings = [readTimeAfterHour, readTimeBeforeHour]
    .map(readTime => normalizedText.replace(CLOCK_TIME_PATTERN, readTime))
    .flatMap(reading =>
      ['$1 con $2 $3', '$1 $3 con $2', '$1 coma $2 $3'].map(template =>
        reading.replace(/(\d+),(\d+) ?(€?)/g, template),
      ),
    )
    .map(reading =>
      reading.replace(/\b1 ?€/g, '1 euro').replace(/[€%]|\b(km|kg|cm)\b/g, unit => ` ${UNIT_WORDS[unit] ?? unit} `),
    );
  return uniq(readings);
}
