import { useUiLanguage } from './useUiLanguage';

const DATE_FORMATS = {
  date: { year: 'numeric', month: 'long', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  monthAndDay: { month: 'numeric', day: 'numeric' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function useFormatDate(): (date: Date | number, format: keyof typeof DATE_FORMATS) => string {
  const language = useUiLanguage();
  return (date, format) => new Intl.DateTimeFormat(language, DATE_FORMATS[format]).format(date);
}
