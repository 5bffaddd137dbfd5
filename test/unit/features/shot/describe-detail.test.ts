import { valueOf } from '@/features/shot/describe-detail';
import { createFormats } from '@/i18n/format';

test.each([
  ['link', 'https://bank.example@shop.example/pay', 'shop.example'],
  ['link', 'http://192.168.x.1', 'as printed'],
  ['link', 'https://shop.example:99999', 'as printed'],
  ['date', '2031-03-03', 'Mon, Mar 3, 2031'],
  ['date', '2031-02-30', 'as printed'],
])('the %s %s is shown as "%s"', (kind, normalized, shown) => {
  const format = createFormats('en', ['en-US']);
  expect(valueOf({ kind, normalized, raw: 'as printed' }, format)).toBe(shown);
});
