import type { Language } from '../model';

/** Fields whose value is often one or two characters, and so looks like an icon. */
export const FIELD_LABELS: Record<Language, string> = {
  en: 'seat, seats, gate, row, zone, group, terminal, platform, track, coach, car, class, room, floor, table, locker, section, size, qty, quantity, number, code, name, passenger, total, amount',
  es: 'asiento, plaza, puerta, fila, zona, grupo, andén, vía, coche, clase, habitación, planta, mesa, taquilla, talla, cantidad, número, código, nombre, pasajero, importe',
  fr: 'siège, place, porte, rang, groupe, quai, voie, voiture, classe, chambre, salle, étage, casier, taille, quantité, nom, passager, montant',
  de: '*platz, sitz, flugsteig, reihe, gruppe, gleis, wagen, klasse, zimmer, etage, tisch, *fach, größe, menge, anzahl, *nummer, fluggast, betrag',
  it: 'posto, uscita, gruppo, binario, carrozza, camera, sala, piano, tavolo, taglia, quantità, codice, nome, passeggero, totale, importo',
  pt: 'assento, lugar, poltrona, portão, porta, plataforma, linha, carruagem, quarto, andar, tamanho, quantidade, passageiro, valor',
  ja: '席, 搭乗口, ゲート, 列, グループ, ターミナル, 番線, 号車, 部屋, テーブル, サイズ, 数量, 番号, 名前, 氏名, 合計, 金額',
  zh: '座, 登机口, 检票口, 排, 航站楼, 站台, 车厢, 房间, 桌, 尺码, 号码, 姓名, 旅客',
  ko: '좌석, 탑승구, 게이트, 구역, 터미널, 승강장, 호차, 객실, 테이블, 사이즈, 수량, 번호, 이름, 승객, 합계, 금액',
};
