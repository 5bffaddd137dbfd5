import { testLastingSecrets } from '../../../../test/support/secrets';

describe('a password', () => {
  testLastingSecrets(`
    the wifi pw is ⟦bluegiraffe⟧
    hey what's the netflix password?⏎⟦Popcorn!2024⟧⏎thanks
    Network: CafeLuna_5G⏎Password: ⟦espresso⟧
    Username⏎sam.ortiz⏎Password⏎⟦t9#Lq2!vx⟧⏎Website⏎example.com
    SSID: Home-4F2A⏎WPA2 Key: ⟦7h3kd92mfq⟧
    login is admin / pass ⟦Winter2027!⟧
    I changed the password to ⟦Maple&Oak77⟧ this morning
    Your temporary password is ⟦xK4-pp9-Qz2⟧. Please change it.
    Passphrase: ⟦correct horse battery staple⟧
    password for the guest network is "⟦welcome home⟧"
    Join Zoom Meeting⏎Meeting ID: 845 2210 9934⏎Passcode: ⟦7GhT2k⟧
    Wi-Fi name Password⏎HarbourGuest ⟦seaside2027⟧
    Passw0rd : ⟦Tr0ub4dor&3⟧
    Pass word:⟦hunter22⟧
    wifi: Lakehouse / ⟦canoe4two⟧
    the password's ⟦sunflower⟧ btw
    Network security key ⟦A1B2C3D4E5⟧
    Password (case sensitive): ⟦OrangeTree⟧
    user: jmiller pwd: ⟦qwerty⟧
    Ｐａｓｓｗｏｒｄ：⟦ａｂｃ１２３４５⟧
    la clave del wifi es ⟦casaazul2027⟧
    Usuario: mlopez⏎Contraseña: ⟦Niño_Feliz9⟧
    la contra de netflix es ⟦palomitas⟧
    Le mot de passe du wifi c'est ⟦croissant75⟧
    Clé de sécurité⏎⟦4F7A 92BC 11DE 8830 AC41 77⟧
    mdp : ⟦soleil⟧
    Das WLAN-Passwort ist ⟦Sonnenblume42⟧
    WLAN-Netzwerkschlüssel⏎⟦4821 9930 1177 2054 6638⟧
    Gästepasswort: ⟦Willkommen⟧
    Kenncode: ⟦aB3xY9⟧
    la password del wifi è ⟦pizzamargherita⟧
    Chiave di rete: ⟦K7DD92LQ0P⟧
    a senha do wi-fi é ⟦praia2027⟧
    Rede: Casa_Silva⏎Senha ⟦cafezinho⟧
    Wi-Fiのパスワードは⟦sakura0401⟧だよ
    SSID：aterm-4f2a⏎暗号化キー：⟦3a9f01bc77d2e⟧
    ID: tanaka01⏎PW: ⟦neko2222⟧
    WiFi密码是⟦88886666⟧
    账号：liwei88 密码：⟦Lw@20270⟧
    腾讯会议 482-913-775⏎会议密码：⟦2468⟧
    链接: https://pan.example.com/s/1abc 提取码: ⟦x7k2⟧
    와이파이 비번 ⟦coffee1234⟧
    비밀번호는 ⟦sarang!77⟧ 이야
    Mom⏎Today 6:12 PM⏎What do I type for the internet⏎Network is Hendersons and the password is ⟦goldenretriever⟧ all one word⏎Delivered
    Welcome to Birch Cottage!⏎WIFI⏎BirchCottage⏎PASSWORD⏎⟦Lakeview⟧⏎Check-out is at 10am
    hulu login⏎jen.k@example.com⏎⟦Tacos4life!⟧
    u: kpatel⏎p: ⟦Mango$eason9⟧
    FREE WIFI⏎Name: BeanThere⏎Pass: ⟦flatwhite⟧
    ok I reset it, new pw ⟦Tr33house⟧ (capital T)
    IT Helpdesk⏎Your account has been created. Sign in as d.okafor with the initial password ⟦Welcome#2291⟧ and change it on first use.
    The zip is encrypted, password ⟦q4report⟧
    Default settings⏎Model: AX1800 S/N: 22190B7004411⏎Wireless Password/PIN: ⟦48120993⟧⏎SSID: TP-Link_7A1C
    Microsoft Teams meeting⏎Meeting ID: 291 448 120 77 Passcode: ⟦xQvbTe⟧⏎Dial in +1 323-555-0100
    Old password ⟦Spring2026!⟧⏎New password ⟦Summer2027!⟧⏎Confirm ⟦Summer2027!⟧
    can u send me the wifi password⏎Sure! ⟦purple-monkey-42⟧
    Passwords⏎Gmail - ⟦Rex2015!!⟧⏎Bank - ⟦B@nk9921x⟧⏎Netflix - ⟦chill4ever⟧
    Pasword: ⟦orchid_77⟧
    oye cuál era la contraseña del Disney?⏎es ⟦mickey1928⟧ todo junto
    Red: MOVISTAR_4F20⏎Clave: ⟦Xk29fLq8RtZ0pW7m⟧
    Bienvenue !⏎Wifi : Livebox-7A10⏎Code : ⟦aK9fT2xLq7Rz⟧
    Identifiant : m.durand⏎Mot de passe provisoire : ⟦Tulipe⟧
    WLAN: Ferienhaus⏎PW: ⟦ostseeblick⟧
    Das Passwort fürs Gäste-WLAN lautet „⟦Kaffee und Kuchen⟧“
    ciao! la pass del wifi è ⟦nonnapina⟧ tutto minuscolo
    ID riunione: 845 2210 9934⏎Codice d'accesso: ⟦riunione24⟧
    login: joao.silva⏎senha provisória ⟦Mudar@123⟧
    qual a senha do wifi?⏎⟦feijoada⟧
    ゲスト用Wi-Fi⏎ID　guest-2f⏎PASS　⟦omotenashi⟧
    ミーティングID: 845 2210 9934⏎パスコード: ⟦771204⟧
    我家wifi密码改成⟦woaini1314⟧了
    解压密码：⟦ziyuan⟧
    와이파이⏎ID : cafe_2G⏎PW : ⟦a123456789⟧
    넷플 비번 뭐야?⏎⟦qwer1234!⟧
    Notes⏎Cabin⏎internet: PineRidge / pw ⟦marshmallow⟧⏎trash goes out Tuesday
    Jess: whats the pass for the shared laptop⏎Tom: ⟦Kettle99⟧⏎Jess: ty
    Guest Wi-Fi⏎Connect to “Hotel_Aurora” using password ⟦aurora2027⟧ and accept the terms.
    #ops-team⏎dana 10:14 AM⏎staging admin creds are root / ⟦c0ffee-t4ble⟧
    Share Wi-Fi⏎Scan this QR code with another device to join "Flat 3"⏎Wi-Fi password: ⟦Tea and biscuits 4 two⟧
    Your statement is attached. The PDF password is ⟦SMIT0412⟧
    Generator⏎⟦r8$Vq!2mZx#4Lp⟧⏎Regenerate password⏎Copy password⏎Length 14
    pw is just ⟦ilovedogs⟧ lol
    my password used to be fluffy but now it's ⟦Fluffy2!⟧
    Router login 192.168.1.1⏎admin password ⟦HG7Y2KQP⟧
    PASSWORD:⏎⏎⟦sunsetblvd⟧
    Datos de acceso⏎Correo: ana@example.com⏎Contraseña temporal ⟦Az7#pq21⟧
    te paso la clave del wifi: ⟦gatonegro⟧
    wifi de la casa⏎nombre: Vodafone-A1B2⏎contraseña → ⟦7JQK29PLXM⟧
    le code wifi c'est ⟦maisonbleue⟧ sans espace
    Ton nouveau mot de passe Netflix est ⟦Chaton!92⟧ ;)
    Hallo Oma, das Passwort vom Tablet ist ⟦Gartenzwerg⟧ (großes G)
    FRITZ!Box 7590⏎FRITZ!Box-Kennwort ⟦wiese4821⟧
    Nome rete (SSID) TIM-48120977⏎Password Wi-Fi (WPA2) ⟦fT7kQ2xLm9RzP4vB⟧
    Wi-fi: Pousada Sol⏎Senha: ⟦bem vindo 2027⟧
    A palavra-passe do router é ⟦lisboa1755⟧
    添付ファイルの解凍パスワードは以下の通りです。⏎⟦Kx7m2Qp9⟧⏎よろしくお願いいたします。
    初期パスワード「⟦welcome⟧」でログインしてください
    店内WiFi：Luckin_5G⏎密 码：⟦coffee888⟧
    爱奇艺账号 13800138000 密码 ⟦qiyi2027abc⟧
    회의 ID: 845 2210 9934⏎암호: ⟦4kQz7T⟧
    와이파이 비밀번호가 ⟦happyhome⟧ 맞아
    Priya⏎are you at the flat yet⏎yep. how do I get online⏎its BT-7KQ2, password ⟦elephantjuice⟧⏎legend
    House manual⏎Internet⏎Network name Seagrass⏎Network password ⟦lowtide 1987⟧⏎Heating⏎Thermostat is in the hall
    New starter details⏎Laptop login: aokoye⏎Temp pwd - ⟦Giraffe!Blue⟧⏎Desk 4.12
    The door's open and the wifi password is "⟦letmein⟧" (no quotes)
    Edit login⏎Name⏎Electric company⏎Username⏎hhassan⏎Password⏎⟦vivid-otter-plank7⟧⏎URI⏎power.example.com
    It's the same password as before, ⟦Biscuit2019⟧, but with a capital B
    Hotspot⏎Allow Others to Join⏎Wi-Fi Password ⟦k3v9x2mq7tp4w⟧
    Topic: Book club⏎Time: Jan 12, 2027 07:00 PM⏎Meeting ID: 930 2210 5518 Passcode ⟦novel⟧
    spotify: lena@example.com pw: ⟦Lena&Max⟧
    Passcode for the recording: ⟦?x7Q.k2#⟧
    PASSWORD ⟦SUNNYSIDE⟧⏎NETWORK DINER GUEST
    Mamá, la contraseña nueva del correo es ⟦Girasol.1958⟧ apúntala
    WIFI GRATIS⏎Red: BarPepe⏎Clave ⟦tortilla⟧
    Pour le wifi : réseau Freebox-77, mot de passe ⟦acutus-nemor9-vigil⟧⏎Bon séjour !
    Code d'accès Wi-Fi⏎⟦PLAGE2027⟧
    Zugang Schulportal⏎Benutzername: mia.k⏎Startpasswort: ⟦Tafel-Kreide⟧
    wlan passwort ⟦hasenbau77⟧ glaub ich
    Credenziali registro elettronico⏎Utente 7302158⏎Password ⟦mela.verde⟧
    a senha nova do insta é ⟦Gatinha_07⟧ não conta pra ninguém
    パスワードを⟦hanabi2027⟧に変更しました
    Wi-Fi パス：⟦ramen365⟧
    공유기 암호 : ⟦iptime0412⟧
  `);
});
