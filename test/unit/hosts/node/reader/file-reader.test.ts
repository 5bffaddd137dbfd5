import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { composePage } from '@/core/rules/layout/compose-page';
import { foldWords } from '@/core/rules/text/words';
import { createFileReader } from '@tools/reader/from-source';
import { drawText } from '@tools/samples/text-picture';

const TEXTS = {
  English: 'Your table is ready in 15 min\nMinimum amount $28.40\nMarch 7, 2027\nCheckout',
  Spanish: 'La próxima reunión será mañana\nEnvío a España\nImporte 19,90 €',
  French: 'Votre colis est arrivé près de chez vous\nReçu numéro 48213\nHôtel de Ville',
  German: 'Gültig für die Rückfahrt nach Köln\nGröße ändern\nBetrag 112,25 €',
  Italian: 'Il treno partirà dal binario 12\nCittà più vicina\nConferma ordine',
  Portuguese: 'A confirmação chegará amanhã\nEndereço de cobrança\nValor R$ 59,90',
  Japanese: 'ご注文ありがとうございます\n配送予定は明日の午後です\n合計 3980円\nFree delivery',
  'simplified Chinese': '您的快递已经到达小区门口\n合计金额 128元\n联系客服\nFree delivery',
  'traditional Chinese': '請於出發前三十分鐘辦理報到\n電子發票\n會員專區',
  Korean: '이용해 주셔서 감사합니다\n영수증\n결제 금액 12,000원\nFree delivery',
};
const STYLES = {
  'black on white': {},
  'small and grey in dark mode': { size: 26, color: '#999', ground: '#121212' },
  'large on colour': { size: 44, color: '#fff', ground: '#b3202c' },
};

const directory = mkdtempSync(join(tmpdir(), 'recognizer-'));
const reader = createFileReader();
afterAll(() => reader.close().then(() => rmSync(directory, { recursive: true })));

const lettersOf = (text) => text.split('\n').map((line) => foldWords(line).replace(/[ |]/g, ''));

describe.each(Object.keys(TEXTS))('an English device reads %s', (language) => {
  test.each(Object.keys(STYLES))('%s', async (style) => {
    const file = join(directory, 'picture.png');
    writeFileSync(file, await drawText(TEXTS[language], STYLES[style]));
    expect(lettersOf(composePage(await reader.read(file, 'en-US'), 0).text)).toEqual(
      lettersOf(TEXTS[language]),
    );
  });
});
