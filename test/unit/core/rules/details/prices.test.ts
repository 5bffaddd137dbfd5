import { analysisOf, casesOf, testDetails } from '@test/support/analysis';

describe('prices', () => {
  testDetails(
    'price',
    `
    Total $42.50 ⇒ 42.50 USD
    $1,299 ⇒ 1299.00 USD
    only $.99 ⇒ 0.99 USD
    2 $5.00 ⇒ 5.00 USD
    Qty 3 $ 7.25 ⇒ 7.25 USD
    -$18.20 refund ⇒ 18.20 USD
    $10-$20 ⇒ 10.00 USD | 20.00 USD
    $9.99/month ⇒ 9.99 USD
    USD 1,200.00 ⇒ 1200.00 USD
    45 usd ⇒ 45.00 USD
    $30 CAD ⇒ 30.00 CAD
    All prices in AUD⏎$15 ⇒ 15.00 AUD
    HK$88 ⇒ 88.00 HKD
    £7 ⇒ 7.00 GBP
    ₹1,23,456 ⇒ 123456.00 INR
    KWD 1.250 ⇒ 1.250 KWD
    raised $2.5 million ⇒ 2500000.00 USD
    $40k a year ⇒ 40000.00 USD
    it cost 20 dollars ⇒ 20.00 USD
    ¥500 ⇒ 500 JPY
    $5.00⏎$5.00 ⇒ 5.00 USD
    Total 42.50 ⇒
    PHP 8 is out ⇒
    TRY 3 months free ⇒
    SEE ALL 24 ⇒
    Euro 2028 tickets ⇒
    lost 10 pounds ⇒
    echo $HOME 5 ⇒
    we won 3 games ⇒
    [en-CA]
    $12 ⇒ 12.00 CAD
    US$12 ⇒ 12.00 USD
    [es-MX]
    Total $1,450.00 ⇒ 1450.00 MXN
    son 300 pesos ⇒ 300.00 MXN
    [es-CL]
    Precio $12.990 ⇒ 12990 CLP
    [es-ES]
    Importe 1.234,56 € ⇒ 1234.56 EUR
    3 millones de euros ⇒ 3000000.00 EUR
    [fr-FR]
    Montant 1 234,56 € ⇒ 1234.56 EUR
    Le menu à 12€50 ⇒ 12.50 EUR
    3,00 € 6,00 € ⇒ 3.00 EUR | 6.00 EUR
    [de-DE]
    Nur 19,- € ⇒ 19.00 EUR
    Summe EUR 7,40 ⇒ 7.40 EUR
    CHF 1'250.50 ⇒ 1250.50 CHF
    19% MwSt 1,18€ ⇒ 1.18 EUR
    [it-IT]
    € 12,50 € 3,00 ⇒ 12.50 EUR | 3.00 EUR
    Totale euro 23,90 ⇒ 23.90 EUR
    [pt-BR]
    R$ 1.299,90 ⇒ 1299.90 BRL
    10x de R$ 29,99 ⇒ 29.99 BRL
    custa 50 reais ⇒ 50.00 BRL
    [ja-JP]
    合計 ￥１，２８０ ⇒ 1280 JPY
    980円（税込） ⇒ 980 JPY
    家賃は8万5000円です ⇒ 85000 JPY
    1.5万円 ⇒ 15000 JPY
    订单金额 ¥68.00 ⇒ 68.00 CNY
    [zh-CN]
    实付 ¥128.50 ⇒ 128.50 CNY
    共35元 ⇒ 35.00 CNY
    售价20美元 ⇒ 20.00 USD
    お支払い ¥3,000 ⇒ 3000 JPY
    2027元旦快乐 ⇒
    [zh-TW]
    售價 350 元 ⇒ 350.00 TWD
    [ko-KR]
    합계 12,500원 ⇒ 12500 KRW
    ₩9,900 ⇒ 9900 KRW
    3만 5천원입니다 ⇒ 35000 KRW
    제1원칙 ⇒
    `,
  );
});

test.each(
  casesOf(`
    Subtotal $40.00⏎Tax $2.50⏎Total $42.50⏎Cash $50.00⏎Change $7.50 ⇒ 42.50 USD
    Receipt⏎Subtotal $80.00⏎Discount $30.00⏎Total $50.00 ⇒ 50.00 USD
    Total savings $90.00⏎Total $10.00 ⇒ 10.00 USD
    Total⏎$8.00⏎Tip $9.00 ⇒ 8.00 USD
    You paid $25.00 ⇒ 25.00 USD
    Latte $4.00⏎Total $4.00 ⇒ 4.00 USD
    Total HT 100,00 €⏎TVA 20,00 €⏎Total TTC 120,00 € ⇒ 120.00 EUR
    Zwischensumme 9,00 €⏎Summe 7,40 €⏎Gegeben 10,00 € ⇒ 7.40 EUR
    Subtotale 5,00 €⏎Totale 6,00 €⏎Contanti 20,00 € ⇒ 6.00 EUR
    小計 ¥1,000⏎合計 ¥1,100⏎お預り ¥2,000 ⇒ 1100 JPY
    商品总价 ¥100.00⏎实付 ¥80.00 ⇒ 80.00 CNY
    상품금액 30,000원⏎결제금액 27,000원 ⇒ 27000 KRW
    Receipt⏎Tea $3.00⏎Cake $4.00 ⇒
    Lamp $40.00⏎Add to cart ⇒
  `),
)('the total of %j', (text, locale, expected) => {
  const totals = analysisOf(text, locale).details.filter((detail) => detail.isTotal);
  expect(totals.map((detail) => detail.normalized)).toEqual(expected);
});
