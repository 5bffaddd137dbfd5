import { analysisOf, casesOf } from '@test/support/analysis';

// All on an American phone: a screenshot's language need not be the phone's.
test.each(
  casesOf(`
    Total $42.50 ⇒ receipt
    Invoice 2291⏎Amount due $310.00 ⇒ receipt
    Payment successful⏎$18.00 to City Parking ⇒ receipt
    Hotel Aurora⏎Total $420.00 ⇒ receipt
    Total steps 9,120 ⇒ other
    Flight BA117 Gate 22 ⇒ travel
    LHR→JFK ⇒ travel
    Train 9:05 to Leeds⏎Platform 4, Coach C ⇒ travel
    Check-in Mar 3⏎2 nights, 2 guests ⇒ travel
    Use the arrows to navigate ⇒ other
    USD→EUR ⇒ other
    PNG → JPG ⇒ other
    Train harder every day ⇒ other
    Order #48213 is on its way ⇒ shopping
    Wool jumper $59.00⏎Size M ⇒ shopping
    Your package is out for delivery ⇒ shopping
    In order to win, think ⇒ other
    Cartoon night ⇒ other
    https://example.com/flight-total-error ⇒ link
    You have to read this⏎example.org/essay ⇒ link
    Team meeting at 10⏎https://example.com/j/1 ⇒ work
    TypeError: x is undefined⏎at run (app.js:10:5) ⇒ work
    java.lang.NullPointerException ⇒ work
    Tasks⏎Draft the report⏎High priority ⇒ work
    Happy birthday! ⇒ other
    I owe you $20 ⇒ other
    Factura de luz⏎Importe 54,20 € ⇒ receipt
    Tren Madrid - Sevilla⏎Salida 08:30 Asiento 7A ⇒ travel
    Zapatillas 49,99 €⏎Añadir a la cesta ⇒ shopping
    Tareas del proyecto para el cliente ⇒ work
    Cierra la puerta al salir ⇒ other
    Paiement accepté⏎24,90 € ⇒ receipt
    Vol AF1234 Paris - Rome ⇒ travel
    Votre colis arrive demain ⇒ shopping
    Réunion budget à 14h ⇒ work
    J'ai bien reçu ta photo ⇒ other
    Greatest Hits Vol. 2 ⇒ other
    Stromrechnung⏎84,00 € ⇒ receipt
    ICE 578 nach Hamburg⏎Gleis 7 ⇒ travel
    Kopfhörer 79,00 €⏎In den Warenkorb ⇒ shopping
    Teambesprechung am Montag ⇒ work
    Die Summe der Winkel ⇒ other
    Scontrino⏎Totale 8,50 € ⇒ receipt
    Treno 9512 in partenza, carrozza 5 ⇒ travel
    Il tuo pacco è in consegna ⇒ shopping
    Errore durante la compilazione ⇒ work
    Buon compleanno! ⇒ other
    Pix enviado⏎R$ 45,00 ⇒ receipt
    Ônibus para Santos⏎Poltrona 12 Plataforma 3 ⇒ travel
    Frete grátis em todo o site ⇒ shopping
    Reunião de equipe amanhã ⇒ work
    Receita de bolo de cenoura ⇒ other
    領収書⏎¥1,200 ⇒ receipt
    のぞみ21号 7号車 ⇒ travel
    カートに入れる ⇒ shopping
    明日の会議の資料です ⇒ work
    今日はいい天気ですね ⇒ other
    支付成功⏎¥36.00 ⇒ receipt
    電子發票⏎總計 NT$120 ⇒ receipt
    高鐵 台北到左營 ⇒ travel
    您的包裹已发货 ⇒ shopping
    项目进度汇报 ⇒ work
    生日快乐 ⇒ other
    영수증⏎8,000원 ⇒ receipt
    서울역 출발 부산역 도착 ⇒ travel
    장바구니에 담았습니다 ⇒ shopping
    서버 오류가 발생했습니다 ⇒ work
    현대 사회의 문제 ⇒ other
  `),
)('%j', (text, locale, [expected]) => {
  expect(analysisOf(text, locale).category).toBe(expected);
});
