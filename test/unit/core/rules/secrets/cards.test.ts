import { testLastingSecrets } from '@test/support/secrets';

describe('a payment card or a gift card', () => {
  testLastingSecrets(`
    Card number ⟦4111 1111 1111 1111⟧⏎Exp 04/29 CVV ⟦123⟧
    ⟦5555 5555 5555 4444⟧⏎VALID THRU 08/28 CW ⟦737⟧
    ⟦4242 4242 4242 4242⟧⏎Expiry CVC⏎12/29 ⟦314⟧
    ⟦3782 822463 10005⟧⏎Security code ⟦7812⟧
    ⟦4111 1111⟧⏎⟦1111 1111⟧⏎SAM ORTIZ
    Card number⏎⟦4111 11111111 1111⟧
    Gift card number ⟦6006 4912 3456 7890 123⟧⏎PIN ⟦4821⟧
    You've received a $50 gift card⏎Claim code: ⟦AQ7X-KD92LM-4PZT⟧
    Redeem your Steam wallet code⏎⟦7KQ2M-XX41B-PL09D⟧
    Tarjeta ⟦4012 8888 8888 1881⟧ Caduca 03/30 Código de seguridad ⟦552⟧
    Carte ⟦5105 1051 0510 5100⟧⏎Cryptogramme ⟦901⟧
    Kartennummer ⟦4111111111111111⟧⏎Prüfnummer ⟦448⟧
    Carta regalo 25 €⏎Codice: ⟦XK29-77PL-QM41⟧
    カード番号 ⟦3530 1113 3330 0000⟧⏎セキュリティコード ⟦123⟧
    卡号 ⟦6200 0000 0000 0005⟧⏎安全码 ⟦482⟧
    문화상품권 핀번호 ⟦4180-1234-5678-901234⟧
    Virtual card⏎⟦5200 8282 8282 8210⟧⏎Expires⏎09/29⏎CVV⏎⟦044⟧⏎Freeze card
    here's my card ⟦4000-0566-5566-5556⟧ exp 3/28 and the 3 digits are ⟦918⟧
    Starbucks eGift $25⏎Card #: ⟦6141 2290 7731 0042⟧⏎Security Code: ⟦48120977⟧
    Apple Gift Card⏎$100⏎⟦X7KQ 2MXX 41BP L09D⟧⏎Redeem now
    Dein Amazon.de Gutschein über 50 €⏎Gutscheincode: ⟦QK7X-LM29PD-44ZT⟧
    Número do cartão ⟦5555 5555 5555 4444⟧⏎Validade 11/30 CVV ⟦20l⟧
    Revolut⏎Card details⏎⟦4539 1488 0343 6467⟧⏎Expiry date 07/30⏎CVV ⟦208⟧
    Payment⏎Name on card S ORTIZ⏎Card number ⟦5425233430109903⟧⏎MM/YY Security code⏎04/28 ⟦771⟧
    ⟦6011 0009 9013 9424⟧ 01/29 ⟦554⟧
    Google Play gift code⏎⟦4K7Q 2MXX 41BP L09D 7ZRT⟧
    Target GiftCard⏎Card number: ⟦041-220-977-310-042⟧⏎Access number: ⟦60411877⟧
    Votre e-carte cadeau Fnac 30 €⏎N° ⟦9250 0412 2097 7310⟧⏎Code PIN ⟦5541⟧
    京东E卡 100元⏎卡密：⟦4K7Q-2MXX-41BP-L09D⟧
    My cards⏎Debit⏎⟦4716 3309 2201 5583⟧⏎GOOD THRU 05/29⏎CVV2 ⟦730⟧⏎N OKAFOR
    can you book it with mine⏎⟦5500005555555559⟧⏎11/28⏎⟦441⟧
    Happy birthday from Aunt Jo!⏎$40 to spend at Pagebound Books⏎Your gift code⏎⟦PB7K 2MQ9 XX41⟧
    Tarjeta regalo El Faro⏎Número ⟦6280 5518 7302 4410⟧⏎PIN ⟦209⟧
    카드번호 ⟦5365-1055-1873-0244⟧⏎유효기간 08/29 CVC ⟦209⟧
    Amazonギフト券番号：⟦AQ7X-KD92LM-4PZTW⟧
    Card details⏎Cardholder ELENA ROSSI⏎Number ⟦5105 1051 0510 5100⟧⏎Expires 02/30⏎CVC ⟦619⟧⏎Billing postcode N1 7GR
    ⟦4012 8888 8888 1881⟧⏎EXP 02/30 C VV ⟦508⟧
    Lumen Store e-gift card⏎Balance $75.00⏎Card number ⟦7001 5083 3177 2748⟧⏎Access code ⟦6195⟧
    Thanks for your purchase! Here's your Xbox Game Pass code:⏎⟦7TRK2-B9WQM-4XJ6D-PF3HC-V8YGZ⟧
    Geschenkkarte 25 €⏎Kartennummer ⟦6364 5083 3177 2748 119⟧⏎PIN ⟦6195⟧
    Wallet⏎Card Number⏎⟦4929 1234 5678 9015⟧⏎Expiration Date⏎06/29⏎Security Code⏎⟦472⟧
    AMEX ⟦3714 496353 98431⟧ exp 10/28 CID ⟦1947⟧
    Your eGift card is here!⏎$30.00⏎Code ⟦K7VQ-2XM9-PLR4⟧⏎PIN ⟦830561⟧
    Numéro de carte ⟦4970 1012 3456 7893⟧⏎Expire fin 06/29⏎CW : ⟦660⟧
    ⟦4485 2960 7154 3864⟧⏎VALID THRU 09/28⏎CVV: ⟦905⟧⏎THOMAS HUGHES
    Steam Gift Card $20⏎Code: ⟦MVT4R-8HX7P-LM2QD⟧
    Carta di credito⏎⟦5425 2334 3010 9903⟧⏎Scadenza 04/28 CVV ⟦296⟧
    ⟦4532 0151 1283 0366⟧⏎09/30 CW ⟦640⟧
    Cinema gift voucher⏎Voucher number ⟦7509 1836 4508 2750⟧⏎PIN ⟦9183⟧
    Card verification code: ⟦482⟧
  `);
});
