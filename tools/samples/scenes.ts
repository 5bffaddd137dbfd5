import type { DateTime } from 'luxon';
import {
  banner,
  bubble,
  button,
  code,
  heading,
  landscape,
  lines,
  table,
  type Scene,
} from './screen';

/** A dozen screens of made-up businesses, newest first, with dates around `today`. */
export function scenesFor(today: DateTime): Scene[] {
  const day = (days: number, format: string, locale = 'en-US'): string =>
    today.plus({ days }).toFormat(format, { locale });
  return [
    {
      brand: '#1B3A8C',
      blocks: [
        banner('Boarding pass', 'London to New York', `${day(9, 'MMMM d, yyyy')} at 8:25 AM`),
        table(['Flight', 'BA117'], ['Gate', '22', true], ['Seat', '14A'], ['Terminal', '5']),
        code(`M1SAMPLE/PASSENGER    EQX7K2P LHRJFKBA 0117 ${day(9, 'ooo')}Y014A0042 100`),
        lines('The gate closes 20 minutes before departure.'),
      ],
    },
    {
      brand: '#9A4A1C',
      blocks: [
        banner('Receipt', 'Harbor Light Coffee', day(0, 'MMMM d, yyyy')),
        table(
          ['2 Flat white', '$9.50'],
          ['Avocado toast', '$12.00'],
          ['House blend beans', '$17.75'],
          ['Subtotal', '$39.25'],
          ['Tax', '$3.25'],
          ['Total', '$42.50', true],
        ),
        lines(
          '418 Market Street, San Francisco, CA 94105',
          'Questions? Call (415) 555-0132',
          'Thank you for stopping by.',
        ),
      ],
    },
    {
      theme: 'dark',
      brand: '#1F7A4D',
      blocks: [
        heading('Book club', '6 members'),
        bubble('them', 'Where are we having dinner?'),
        bubble('me', 'I got us a table for', `${day(4, 'MMMM d')} at 7:30 PM`),
        bubble('me', '72 Orchard Street,', 'New York, NY 10002'),
        bubble('them', 'Perfect. Is there a menu?'),
        bubble('me', 'www.example.com/menu'),
        bubble('them', 'See you all there!'),
      ],
    },
    {
      brand: '#B4432F',
      blocks: [
        landscape('#F9C784', '#E58F65', '#B4533C', '#6B2D3C'),
        heading('Hotel Mirador del Sol', 'Reserva confirmada'),
        table(
          ['Entrada', day(30, "d 'de' MMMM 'de' yyyy", 'es')],
          ['Habitación', 'Doble con terraza'],
          ['Precio por noche', '118,00 €'],
        ),
        lines('Calle de Alcalá 42, 28014 Madrid', 'El desayuno está incluido en la estancia.'),
        button('Ver reserva'),
      ],
    },
    {
      theme: 'dark',
      brand: '#6B3FD0',
      blocks: [
        banner('Trailhead Outfitters', 'Your order shipped', 'Order #TH-4829175'),
        table(
          ['Merino hiking socks', '$18.00'],
          ['Rain shell, moss green', '$129.00'],
          ['Arrives', day(3, 'EEEE, MMMM d')],
        ),
        lines(
          'Your package has left our warehouse.',
          'Returns are free for thirty days after delivery.',
        ),
        button('Track package'),
      ],
    },
    {
      brand: '#B3202C',
      blocks: [
        banner('Fahrkarte', 'Berlin nach München', `Abfahrt ${day(16, 'dd.MM.yyyy')} um 09:34`),
        table(
          ['Zug', 'ICE 1005'],
          ['Gleis', '3', true],
          ['Wagen', '24'],
          ['Sitzplatz', '61, Fenster'],
        ),
        lines('Gültig nur mit einem Lichtbildausweis.'),
        button('Reiseplan öffnen'),
      ],
    },
    {
      brand: '#3E6B3A',
      blocks: [
        banner('領収書', '喫茶こもれび', day(-2, 'yyyy年M月d日')),
        table(
          ['抹茶ラテ', '580円'],
          ['チーズケーキ', '700円'],
          ['小計', '1,280円'],
          ['消費税', '128円'],
          ['合計', '1,408円', true],
        ),
        lines('東京都渋谷区神宮前4丁目12番10号', 'ご来店ありがとうございました。'),
      ],
    },
    {
      theme: 'dark',
      blocks: [
        landscape('#28407A', '#3F6FA8', '#2B8A8F', '#14504F'),
        heading('Ten quiet coastal walks'),
        lines('https://example.org/coastal-walks'),
      ],
    },
    {
      brand: '#0F6E8C',
      blocks: [
        heading('Réunion de lancement', `${day(2, 'EEEE d MMMM yyyy', 'fr')} à 14h30`),
        table(['Salle', 'Atelier, 3e étage'], ['Équipe', 'Produit et design']),
        lines(
          'Ordre du jour',
          'Valider le calendrier du projet.',
          'Répartir les tâches du prochain sprint.',
          'Préparer la présentation au client.',
        ),
        button('Participer'),
      ],
    },
    {
      theme: 'dark',
      brand: '#C2410C',
      blocks: [
        banner('山间书屋', '商品已发货', '订单号 20483391756'),
        table(['手冲咖啡入门', '¥68.00'], ['旅行笔记本', '¥32.00'], ['预计送达', day(2, 'M月d日')]),
        lines('收货地址', '上海市徐汇区淮海中路1285号'),
        button('查看物流'),
      ],
    },
    {
      brand: '#A21C63',
      blocks: [
        banner('영수증', '달빛 식당', day(-4, 'yyyy년 M월 d일')),
        table(['비빔밥', '11,000원'], ['김치찌개', '9,500원'], ['합계', '20,500원', true]),
        lines('서울특별시 마포구 양화로 45', '이용해 주셔서 감사합니다.'),
      ],
    },
    {
      blocks: [
        heading('Lakeside cabin Wi-Fi', 'Scan to join the guest network'),
        code('WIFI:T:WPA;S:Lakeside Cabin;P:pinecone-2468;;'),
        landscape('#BFE3F2', '#7FB7A4', '#4C8C74', '#2F5D62'),
      ],
    },
  ];
}
