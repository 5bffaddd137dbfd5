import { testDetails } from '@test/support/analysis';

testDetails(
  'date',
  `
  March 14, 2027 ⇒ 2027-03-14
  Fri, Jan 8 at 7:30 PM ⇒ 2027-01-08T19:30
  Dec 28 ⇒ 2026-12-28
  Thursday, June 4 ⇒ 2026-06-04
  the 3rd of May ⇒ 2027-05-03
  March twenty-first ⇒ 2027-03-21
  08JAN 14:05 ⇒ 2027-01-08T14:05
  12-Feb-27 ⇒ 2027-02-12
  03/04/2027 ⇒ 2027-03-04
  25/04/2027 ⇒ 2027-04-25
  2027-02-01T09:15:00Z ⇒ 2027-02-01T09:15
  10:30 AM, Feb 2 ⇒ 2027-02-02T10:30
  Feb 2 12:10 AM ⇒ 2027-02-02T00:10
  Mar 12 - 15, 2028 ⇒ 2028-03-12 | 2028-03-15
  Dec 28 - Jan 3, 2029 ⇒ 2028-12-28 | 2029-01-03
  Gate 4 March 12, 2027 ⇒ 2027-03-12
  Due 2/3 ⇒ 2027-02-03
  see you tomorrow at 3pm ⇒ 2027-01-07T15:00
  Arrives tomorrow, Jan 7 ⇒ 2027-01-07
  Dinner Friday at 7pm ⇒ 2027-01-08T19:00
  next Wednesday ⇒ 2027-01-13
  Today 9:41 AM ⇒
  Yesterday ⇒
  Monday 10:32 ⇒
  every Friday at 7pm ⇒
  9:41 ⇒
  Version 3.10.24 ⇒
  iOS 17.2.1 ⇒
  v2027.1.5 ⇒
  Add 1/2 cup of sugar ⇒
  cut by 3/4 inch ⇒
  Rated 9/10 ⇒
  Open 24/7 ⇒
  Page 3/14 ⇒
  Final score 3-1 ⇒
  Record 10-2-11 ⇒
  192.168.1.10 ⇒
  10.10.10.10 ⇒
  February 30, 2027 ⇒
  4 out of 5 stars ⇒
  Set 3 reps for the day ⇒
  Step 2 may be skipped ⇒
  March 2027 ⇒
  Exp 04/28 ⇒
  [en-GB]
  03/04/2027 ⇒ 2027-04-03
  12-15 March ⇒ 2027-03-12 | 2027-03-15
  8 Jan 14:30 ⇒ 2027-01-08T14:30
  [en-US]
  Livraison prévue le 03/04/2027 ⇒ 2027-04-03
  Termin am 03.04.2027 ⇒ 2027-04-03
  [es-ES]
  5 de marzo de 2027 a las 18:30 ⇒ 2027-03-05T18:30
  mar, 12 ene ⇒ 2027-01-12
  del 3 al 7 de agosto ⇒ 2027-08-03 | 2027-08-07
  el primero de mayo ⇒ 2027-05-01
  Nos vemos pasado mañana ⇒ 2027-01-08
  Corro por la mañana ⇒
  [fr-FR]
  le 1er février à 14h30 ⇒ 2027-02-01T14:30
  sam. 9 janv. 2027 ⇒ 2027-01-09
  demain à 9h ⇒ 2027-01-07T09:00
  lundi prochain ⇒ 2027-01-11
  Note 15/20 ⇒
  [de-DE]
  3. März 2027 um 10 Uhr ⇒ 2027-03-03T10:00
  04.01.27 08:12 ⇒ 2027-01-04T08:12
  Lieferung am 12.3. ⇒ 2027-03-12
  übermorgen ⇒ 2027-01-08
  Guten Morgen! ⇒
  Kapitel 3.2. ⇒
  Klicke hier um 10 Uhr ⇒
  [it-IT]
  12 giugno alle 21:00 ⇒ 2027-06-12T21:00
  mar 12 gen ⇒ 2027-01-12
  Ci vediamo domani ⇒ 2027-01-07
  [pt-BR]
  15 de março às 19h ⇒ 2027-03-15T19:00
  Vencimento 10/02 ⇒ 2027-02-10
  Parcela 02/10 ⇒
  [ja-JP]
  2027年3月5日(金) 19:00 ⇒ 2027-03-05T19:00
  令和9年2月1日 ⇒ 2027-02-01
  １月２０日 午後3時半 ⇒ 2027-01-20T15:30
  2/3(水) ⇒ 2027-02-03
  27/02/03 ⇒ 2027-02-03
  3月12日～15日 ⇒ 2027-03-12 | 2027-03-15
  来週の月曜日 ⇒ 2027-01-11
  3ヶ月10日間 ⇒
  2027年3月 ⇒
  [zh-CN]
  二〇二七年十二月二十五日 ⇒ 2027-12-25
  2月5号下午3点 ⇒ 2027-02-05T15:00
  明天见 ⇒ 2027-01-07
  下周五 ⇒ 2027-01-15
  01-08 14:30 ⇒ 2027-01-08T14:30
  [zh-TW]
  民國116年3月5日 ⇒ 2027-03-05
  [ko-KR]
  2027년 2월 14일 오후 2시 ⇒ 2027-02-14T14:00
  2027. 1. 8. ⇒ 2027-01-08
  2027.01.08 (금) 09:30 ⇒ 2027-01-08T09:30
  내일 만나요 ⇒ 2027-01-07
  3개월 10일 ⇒
  `,
);
