import type { Instant, PlacedCode } from '@/core/api/model';
import type { Finding } from '../languages/scan';
import { isoOf, likelyYear } from './dates/day';

/** The fixed start of an IATA boarding pass: name, booking, route, carrier, flight, day of the year. */
const BOARDING_PASS =
  /^M[1-4](.{20}).(.{7})([A-Z]{3})([A-Z]{3})([A-Z\d]{2}[A-Z\d ])([\d ]{4}[A-Z ])(\d{3})/;

function wifiField(payload: string, name: 'S' | 'P'): string {
  const fields = /^WIFI:/i.test(payload) ? (payload.slice(5).match(/(?:\\.|[^\\;])+/g) ?? []) : [];
  const value = fields.find((field) => field.startsWith(`${name}:`))?.slice(2) ?? '';
  return value.replace(/^"(.*)"$/, '$1').replace(/\\(.)/g, '$1');
}

function flightOf(pass: RegExpExecArray): string {
  return `${pass[5]?.trim()}${pass[6]?.trim().replace(/^0+/, '')}`;
}

/** A pass names no year. */
function flightDay(dayOfYear: number, takenAt: Instant): string {
  const inYear = (year: number): { year: number; month: number; day: number } => {
    const date = new Date(Date.UTC(year, 0, dayOfYear));
    return { year, month: date.getUTCMonth() + 1, day: date.getUTCDate() };
  };
  return isoOf(inYear(likelyYear(inYear(dayOfYear > 365 ? 2000 : 2001), takenAt)));
}

/** A barcode's payload as a line of the screenshot's text, where search and the finders see it. */
export function spellCode(payload: string, takenAt: Instant): string {
  const pass = BOARDING_PASS.exec(payload);
  if (pass) {
    const [, name = '', booking = '', from, to, , , day] = pass;
    return [
      flightOf(pass),
      `${from} → ${to}`,
      flightDay(Number(day), takenAt),
      name.trim(),
      booking.trim(),
    ].join(' · ');
  }
  const network = wifiField(payload, 'S');
  return network
    ? ['Wi-Fi', network, wifiField(payload, 'P')].filter(Boolean).join(' · ')
    : payload.trim();
}

/** The details that only a payload's structure shows. */
export function codeFindings(codes: readonly PlacedCode[]): Finding[] {
  return codes.flatMap(({ value, start, end }): Finding[] => {
    const pass = BOARDING_PASS.exec(value);
    if (pass)
      return [
        { kind: 'flight', normalized: flightOf(pass), start, end: start + flightOf(pass).length },
      ];
    if (/^https?:\/\/[^\s/\\@]+(?:[/?#]\S*)?$/i.test(value.trim()))
      return [{ kind: 'link', normalized: value.trim(), start, end }];
    const password = wifiField(value, 'S') && wifiField(value, 'P');
    return password
      ? [{ kind: 'wifi', normalized: password, start: end - password.length, end }]
      : [];
  });
}
