import { createFormats } from '@/i18n/format';

const format = createFormats('en', ['en-US']);

test.each([NaN, 9e15])('the time %d, which no calendar holds, is left blank', (time) => {
  expect(format.instant(time, 'date')).toBe('');
});

test('an amount keeps a currency that is no ISO code', () => {
  expect(format.money({ minor: 123456, currency: 'US$' })).toBe('1,234.56 US$');
});

test('a malformed locale of the device gives way to the language', () => {
  expect(createFormats('de', ['de-DE@euro']).number(1234.5)).toBe('1.234,5');
});
