import type { Language } from '@/core/api/model';

/**
 * Each is a list parted by commas. `#` stands for a number, and `*` for the rest of a word. Case,
 * accents, punctuation and the spaces of Chinese, Japanese and Korean make no difference.
 */
export interface StaleWords {
  /** Names a code that serves for one sign-in. "Your code" and "access code" could open anything. */
  signIn: string;
  /** Shows one booked journey or stay, and not just talk of travel. */
  journey: string;
  /** What a code opens, collects or restores long after it was sent. */
  lastingCode: string;
  /** What keeps its worth when its dates have passed: credit, rewards, claims and papers. */
  lastingWorth: string;
  /** Introduces how long something holds. */
  validity: string;
  minutes: string;
  hours: string;
  daysOrLonger: string;
}

export const STALE_WORDS: Record<Language, StaleWords> = {
  en: {
    signIn:
      'verification, verify, one-time, otp, 2fa, authentication code, login code, log-in code, sign-in code, to sign in, to log in',
    journey:
      'flight, boarding, gate #, seat, depart*, check-in, booking, reservation, ticket*, itinerary, platform #',
    lastingCode:
      'recover*, backup, back-up, emergency, codes, lose, lost, save this, keep this, write down, permanent, door*, gate, lock*, keypad, keybox, key, safe, alarm, garage, building, entrance, entry, room, apartment, stay, check-in, booking, reservation, ticket*, parcel, package, deliver*, courier, driver, pickup, pick up, collect*, activation, licence, license, wi-fi, wifi, puk',
    lastingWorth:
      'voucher*, evoucher*, credit, credits, ecredit*, coupon*, gift, promo*, discount, redeem*, certificate, funds, refund*, compensation, claim, delayed, lost, damaged, miles, points, award, reward*, free night, cancelled, canceled, insurance, visa, evisa, esta, passport, permit, membership, frequent flyer, loyalty, season ticket, railcard, rail pass, open return, open ticket, annual, monthly, door code, access code, lockbox, locker',
    validity: 'valid*, expir*, good for, good through, good until, use by, within',
    minutes: '# min*, # sec*',
    hours: 'hours, # h, # hrs',
    daysOrLonger: '# day, days, week, weeks, month, months, year, years',
  },
  es: {
    signIn:
      'verificación, verificar, un solo uso, código de autenticación, inicio de sesión, iniciar sesión',
    journey: 'vuelo, embarque, asiento, salida, reserva, billete*, boleto*, pasaje*, itinerario',
    lastingCode:
      'recupera*, respaldo, emergencia, códigos, pierdes, guarda, guarde, permanente, puerta, portal, portón, cerradura, candado, llave*, caja fuerte, alarma, garaje, edificio, entrada, habitación, apartamento, estancia, reserva, paquete, entrega, repartidor, recog*, retir*, activación, licencia',
    lastingWorth:
      'vale, bono, crédito, saldo, cupón, regalo, descuento, canje*, reembolso, compensación, reclamación, retras*, perdido, millas, puntos, cancelado, póliza, visado, pasaporte, socio, abono, vuelta abierta, anual, mensual, código de acceso, taquilla, casillero',
    validity: 'válid*, vigen*, caduc*, vence*, vencimiento, expira*, plazo',
    minutes: '# min*, # seg*',
    hours: 'horas',
    daysOrLonger: '# día, días, semana, semanas, mes, meses, año, años',
  },
  fr: {
    signIn:
      "vérification, vérifier, usage unique, code d'authentification, code de connexion, code de validation, vous connecter",
    journey: 'vol, embarquement, siège, départ, réservation, billet*, itinéraire',
    lastingCode:
      'récupér*, secours, sauvegarde, codes, perdez, conservez, porte, portail, digicode, serrure, cadenas, clé, clés, coffre, alarme, immeuble, entrée, chambre, appartement, logement, séjour, réservation, billet*, colis, livraison, livreur, retrait, retirer, activation',
    lastingWorth:
      "avoir, bon d'achat, bon de, bon voyage, crédit, cadeau, réduction, rembours*, indemni*, réclamation, retard*, perdu, annulé, assurance, passeport, fidélité, abonnement, annuel*, mensuel*, code d'accès, digicode, casier, consigne",
    validity: 'valable*, valide, valides, validité, expir*, délai',
    minutes: '# min*, # mn, # sec*',
    hours: 'heures',
    daysOrLonger: '# jour, jours, semaine, semaines, mois, un an, # an, ans, année*',
  },
  de: {
    signIn:
      'bestätigungscode, verifizierung*, einmalcode, einmalpasswort, einmalkennwort, anmeldecode, authentifizierungscode, mtan, smstan',
    journey:
      '*flug, bordkarte, sitzplatz, abfahrt, gleis, anreise, buchung*, reservierung*, fahrkarte, *ticket',
    lastingCode:
      'wiederherstell*, ersatz*, notfall*, sicherungscode, *codes, verlier*, aufbewahren, bewahre*, *tür, türcode, tor, *schloss, *schlüssel*, tresor, alarm*, *garage, gebäude, *eingang, zimmer*, *wohnung, unterkunft, aufenthalt, buchung*, reservierung*, paket*, sendung, lieferung, abhol*, aktivierung*, lizenz*',
    lastingWorth:
      '*gutschein*, *guthaben, gutschrift, geschenk*, rabatt*, einlös*, *erstattung*, entschädigung*, reklamation, verspät*, verloren, *meilen, *punkte, storniert, annulliert, *versicherung*, visum, reisepass, mitglied*, bahncard, abo, jahres*, monats*, zugangscode, türcode, schließfach, packstation',
    validity: 'gültig*, gilt, läuft, verfällt, ablauf*, innerhalb',
    minutes: '# min*, # sek*',
    hours: 'stunden, # std',
    daysOrLonger: '# tag, tage, tagen, woche, wochen, monat*, jahr*',
  },
  it: {
    signIn: 'verifica, verificare, monouso, codice di autenticazione, usa e getta',
    journey: 'volo, imbarco, posto, partenza, binario, prenotazione, bigliett*, itinerario',
    lastingCode:
      'recuper*, ripristino, riserva, emergenza, codici, perdi, conserva*, porta, portone, cancello, serratura, lucchetto, chiave, chiavi, cassaforte, allarme, ingresso, camera, appartamento, soggiorno, prenotazione, bigliett*, pacco, consegna, corriere, ritir*, attivazione, licenza',
    lastingWorth:
      'buono, bonus, credito, regalo, sconto, riscatt*, rimborso, indennizzo, risarcimento, reclamo, ritardo, smarrit*, miglia, punti, cancellato, annullato, assicurazione, visto, passaporto, fedeltà, abbonamento, annuale, mensile, codice di accesso, armadietto',
    validity: 'valid*, scad*, entro',
    minutes: '# min*, # sec*',
    hours: '# ore',
    daysOrLonger: '# giorno, giorni, settimana, settimane, mese, mesi, anno, anni',
  },
  pt: {
    signIn:
      'verificação, verificar, uso único, código de autenticação, código de login, iniciar sessão',
    journey: 'voo, embarque, assento, partida, reserva, bilhete*, passagem, itinerário',
    lastingCode:
      'recupera*, emergência, códigos, perder, guarde, porta, portão, portaria, fechadura, cadeado, chave*, cofre, alarme, garagem, prédio, entrada, quarto, apartamento, estadia, reserva, ingresso, encomenda, pacote, entrega*, retir*, levant*, ativação, licença',
    lastingWorth:
      'vale, crédito*, saldo, cupom, cupão, presente, desconto, resgat*, reembolso, indenização, indemnização, reclamação, atras*, extravi*, milhas, pontos, cancelado, apólice, visto, passaporte, fidelidade, passe, anual, mensal, código de acesso, armário, cacifo',
    validity: 'válid*, expira*, vence*, prazo',
    minutes: '# min*, # seg*',
    hours: 'horas',
    daysOrLonger: '# dia, dias, semana, semanas, mês, meses, ano, anos',
  },
  ja: {
    signIn: '認証コード, 認証番号, 確認コード, ワンタイム, ログインコード',
    journey: '搭乗, #便, 便名, フライト, 座席, 出発, 乗車, 予約, チェックイン, 航空券',
    lastingCode:
      'バックアップ, リカバリ, 復旧, 復元, 回復, 緊急, 紛失, 保管, 保存して, ドア, 玄関, 入口, 鍵, 解錠, ロック, キーボックス, 金庫, 入室, 入館, 部屋, 宿泊, チェックイン, 予約, チケット, 発券, 荷物, 宅配, 配達, 受取, 受け取, ライセンス',
    lastingWorth:
      'クーポン, バウチャー, クレジット, ギフト, 旅行券, 商品券, 優待, 割引, 引換, 残高, 返金, 払い戻, 払戻, 補償, 欠航, 遅延, 紛失, マイル, ポイント, 保険, ビザ, 査証, パスポート, 会員番号, 定期券, 回数券, 暗証番号, ロッカー',
    validity: '有効, 期限, 失効, 以内',
    minutes: '#分間, #分以内, #分で, #分後, は#分, #秒',
    hours: '#時間',
    daysOrLonger: '日間, 日以内, 週間, か月, ヶ月, ヵ月, カ月, ケ月, #月, 月末, 年',
  },
  zh: {
    signIn: '验证码, 校验码, 动态码, 动态密码, 认证码, 一次性',
    journey: '航班, 登机, 座位, 出发, 起飞, 车次, 车票, 机票, 预订, 入住, 行程',
    lastingCode:
      '备用, 备份, 恢复, 复原, 紧急, 丢失, 保存, 门, 锁, 钥匙, 柜, 保险箱, 房间, 入住, 预订, 预约, 取票, 快递, 包裹, 取件, 取货, 提货, 自提, 驿站, 激活, 序列号',
    lastingWorth:
      '代金券, 优惠, 抵用, 抵扣, 礼品, 礼券, 兑换, 余额, 额度, 退款, 补偿, 赔, 延误, 丢失, 里程, 积分, 已取消, 保单, 签证, 护照, 会员号, 年卡, 月票, 次卡, 门禁, 门锁, 储物柜, 快递柜',
    validity: '有效, 过期, 到期, 失效, 期限, 截止',
    minutes: '分钟, #秒',
    hours: '小时',
    daysOrLonger: '#天, 天内, 日内, #周, 一周, 两周, 个月, #月, 月底, 年',
  },
  ko: {
    signIn: '인증 번호, 인증 코드, 확인 코드, 일회용, 로그인 코드',
    journey: '항공편, 항공권, 탑승, 좌석, 출발, 승차권, 예약, 체크인',
    lastingCode:
      '백업, 복구, 복원, 비상, 분실, 보관, 현관, 출입, 도어, 잠금, 열쇠, 금고, 객실, 숙소, 숙박, 체크인, 예약, 예매, 티켓, 택배, 배송, 수령, 픽업, 라이선스',
    lastingWorth:
      '쿠폰, 바우처, 크레딧, 상품권, 기프트, 교환권, 이용권, 할인, 적립금, 잔액, 환불, 보상, 결항, 지연, 분실, 마일리지, 포인트, 보험, 비자, 여권, 회원 번호, 정기권, 도어락, 보관함, 사물함',
    validity: '유효, 만료, 기한, 이내',
    minutes: '#분, #초',
    hours: '#시간',
    daysOrLonger: '#일, #주, 일주일, 개월, 한 달, #월, 년',
  },
};
