import { testDetails } from '@test/support/analysis';

describe('phones', () => {
  testDetails(
    'phone',
    `
    (212) 555-0142 ⇒ +12125550142
    1-800-555-0199 ⇒ +18005550199
    212.555.0142 ⇒ +12125550142
    Call 2125550142 ⇒ +12125550142
    Phone⏎2125550142 ⇒ +12125550142
    +44 (0)20 7946 0958 ⇒ +442079460958
    212-555-0142 / 212-555-0143 ⇒ +12125550142 | +12125550143
    (212) 555-0142 10:32 AM ⇒ +12125550142
    Rufen Sie uns an: 030 23125 123 ⇒ +493023125123
    2125550142 ⇒
    Account 212-555-0142 ⇒
    Order 112-5550142-1234567 ⇒
    4111 1111 1111 1111 ⇒
    Tracking 9400 1000 0000 0000 0000 00 ⇒
    192.168.100.200 ⇒
    2027-01-08 14:30 ⇒
    ISBN 978-0-306-40615-7 ⇒
    Your code is 4827193 ⇒
    +1,250,000 views ⇒
    21 22 23 24 25 ⇒
    37.7749295 ⇒
    [en-GB]
    07700 900123 ⇒ +447700900123
    020 7946 0958 ⇒ +442079460958
    [es-ES]
    Llámame al 612 345 678 ⇒ +34612345678
    91 123 45 67 ⇒ +34911234567
    DNI 612345678 ⇒
    [fr-FR]
    06 39 98 12 34 ⇒ +33639981234
    01.99.00.12.34 ⇒ +33199001234
    SIRET 123 456 789 00012 ⇒
    [de-DE]
    Tel. 089/99998 123 ⇒ +498999998123
    0171 3920012 ⇒ +491713920012
    0049 30 23125123 ⇒ +493023125123
    Kundennummer 0301234567 ⇒
    IBAN DE89 3704 0044 0532 0130 00 ⇒
    1 234 567 Aufrufe ⇒
    [it-IT]
    Cell. 347 123 4567 ⇒ +393471234567
    P.IVA 01234567890 ⇒
    [pt-BR]
    (21) 99555-0123 ⇒ +5521995550123
    CPF 123.456.789-09 ⇒
    01310-100 ⇒
    [ja-JP]
    電話：０３－５５５５－０１２３ ⇒ +81355550123
    090-5555-0123 ⇒ +819055550123
    〒150-0002 ⇒
    [zh-CN]
    手机13800138000 ⇒ +8613800138000
    运单号 13800138000 ⇒
    [ko-KR]
    010-5555-0123 ⇒ +821055550123
    고객센터 1588-1234 ⇒ +8215881234
    계좌 010-5555-0123 ⇒
    `,
  );
});

describe('links', () => {
  testDetails(
    'link',
    `
    https://example.com/a?b=1#c ⇒ https://example.com/a?b=1#c
    See www.example.org. ⇒ https://www.example.org
    (example.co.uk/shop) ⇒ https://example.co.uk/shop
    HTTP://Example.COM/Path ⇒ http://example.com/Path
    amzn.to/3xYz ⇒ https://amzn.to/3xYz
    Link:example.dev ⇒ https://example.dev
    http://localhost:3000/app ⇒ http://localhost:3000/app
    https://example.org/wiki/Mars_(planet) ⇒ https://example.org/wiki/Mars_(planet)
    詳しくはhttps://example.jp/infoをご覧ください ⇒ https://example.jp/info
    https://example.org/wiki/東京 ⇒ https://example.org/wiki/東京
    请访问example.cn了解 ⇒ https://example.cn
    example.co.kr에서 확인 ⇒ https://example.co.kr
    name@example.com ⇒
    first.me@example.com ⇒
    report.pdf ⇒
    main.py ⇒
    README.md ⇒
    archive.zip ⇒
    javascript:alert(1) ⇒
    ftp://example.com/file ⇒
    at java.io.File ⇒
    logger.info("x") ⇒
    That was it.It works ⇒
    https://example.com/a-very-long-pa… ⇒
    `,
  );
});

describe('order numbers', () => {
  testDetails(
    'order_number',
    `
    Order #112-4455667-8899001 ⇒ 112-4455667-8899001
    Order number: W123456 ⇒ W123456
    Order No. N12345 ⇒ N12345
    Your order number is 88213 ⇒ 88213
    Order ID⏎AB-20394 ⇒ AB-20394
    #48213 ⇒ 48213
    Booking reference X7K2PQ ⇒ X7K2PQ
    Número de pedido: 7781234 ⇒ 7781234
    Pedido n.º 55120 ⇒ 55120
    Commande n° FR-882910 ⇒ FR-882910
    Bestellnummer 302-99182 ⇒ 302-99182
    Ordine n. 449120 ⇒ 449120
    注文番号：250-1234567 ⇒ 250-1234567
    訂單編號 20270106001 ⇒ 20270106001
    주문번호 2027010612345 ⇒ 2027010612345
    Order #1234 ⇒
    Order confirmed ⇒
    Order 2027-01-04 ⇒
    Order 12345.00 USD ⇒
    #FF5733 ⇒
    color: #336699 ⇒
    #summer2027 ⇒
    #100DaysOfCode ⇒
    Issue #48213 ⇒
    https://example.com/#12345 ⇒
    `,
  );
});

describe('addresses', () => {
  testDetails(
    'address',
    `
    350 Fifth Avenue, New York, NY 10118 ⇒ 350 Fifth Avenue, New York, NY 10118
    18 W 42nd St, Apt 4B⏎New York, NY 10036 ⇒ 18 W 42nd St, Apt 4B, New York, NY 10036
    Meet at 9 Elm Court tonight ⇒ 9 Elm Court
    221B Baker Street, London NW1 6XE ⇒ 221B Baker Street, London NW1 6XE
    500 MAIN ST⏎Total $4.00 ⇒ 500 MAIN ST
    Calle de Alcalá 45, 28014 Madrid ⇒ Calle de Alcalá 45, 28014 Madrid
    Av. Insurgentes Sur 1602 ⇒ Av. Insurgentes Sur 1602
    C/ Mayor, 5 ⇒ C/ Mayor, 5
    12 rue de la Paix, 75002 Paris ⇒ 12 rue de la Paix, 75002 Paris
    RDV au 8 bis avenue Victor-Hugo demain ⇒ 8 bis avenue Victor-Hugo
    Hauptstraße 5a⏎10827 Berlin ⇒ Hauptstraße 5a, 10827 Berlin
    Wir sind in der Berliner Str. 12 ⇒ Berliner Str. 12
    Karl-Marx-Allee 33 ⇒ Karl-Marx-Allee 33
    Unter den Linden 77, 10117 Berlin ⇒ Unter den Linden 77, 10117 Berlin
    Via del Corso 18, 00186 Roma ⇒ Via del Corso 18, 00186 Roma
    Piazza San Marco, 1 ⇒ Piazza San Marco, 1
    Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200 ⇒ Av. Paulista, 1578 - Bela Vista, São Paulo - SP, 01310-200
    Rua 25 de Março, 100 ⇒ Rua 25 de Março, 100
    住所は東京都渋谷区神南1-2-3です ⇒ 東京都渋谷区神南1-2-3
    〒530-0001 大阪府大阪市北区梅田3丁目1番1号 ⇒ 〒530-0001 大阪府大阪市北区梅田3丁目1番1号
    地址：北京市朝阳区建国路88号 ⇒ 北京市朝阳区建国路88号
    我们在上海市南京西路1266号见 ⇒ 上海市南京西路1266号
    臺北市信義區信義路五段7號 ⇒ 臺北市信義區信義路五段7號
    서울특별시 강남구 테헤란로 152 ⇒ 서울특별시 강남구 테헤란로 152
    주소 서울 마포구 서교동 395-1 ⇒ 서울 마포구 서교동 395-1
    2 Google Drive accounts ⇒
    3 min down the road ⇒
    Shared via Android 14 for you ⇒
    Wagen 7 Sitzplatz 45 ⇒
    Spring 2027 ⇒
    Voiture 12 Place 45 ⇒
    人民路地铁2号线 ⇒
    `,
  );
});
