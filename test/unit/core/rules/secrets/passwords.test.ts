import { testLastingSecrets } from '@test/support/secrets';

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
    Wifi password is⏎⟦Mountain view 12⟧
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
    Dad⏎iMessage⏎Forgot the Disney login again⏎It's your email and the pw is⏎⟦Rufus2011!⟧⏎Read 7:42 PM
    Juniper House⏎Guest information⏎Wi-Fi network Juniper_Guest⏎Wi-Fi password ⟦staywithus⟧⏎Breakfast 7:30-10:00⏎Reception dial 0
    Wireless settings⏎Network name (SSID)⏎Orbit-9F20⏎Security⏎WPA2-Personal⏎Pre-shared key⏎⟦mossy7gravel⟧⏎Channel⏎Auto
    Your library account is ready.⏎Card no. 20931150 / password ⟦readmore⟧
    Google Meet isn't working, use Zoom⏎ID 811 4402 7735⏎pw ⟦508316⟧
    Portal: parents.example.org⏎Login: mreyes⏎Password:⟦Tiger#Lily⟧
    btw I changed the wifi password, it's now ⟦pancakesunday⟧
    Wl-Fi Passvvord: ⟦Cedar!5083⟧
    Sorry for the delay! The password to open the file is ⟦harbor2027⟧. Let me know if it works
    Abuela⏎¿Cuál es la clave del wifi, hijo?⏎Es ⟦LaCasita1960⟧⏎Gracias
    Reunión de Zoom⏎ID de reunión: 811 4402 7735⏎Código de acceso: ⟦7tRk2B⟧
    Gîte des Lilas⏎Réseau : Lilas-Invites⏎Clé WiFi : ⟦LILAS 2027 ETE⟧
    Salut, le mdp de la box c ⟦tartiflette⟧
    Ihre Zugangsdaten⏎Kundennummer 20931150⏎Initialkennwort ⟦p7Tq-k2Rw⟧
    Passwort ist wie immer ⟦Schnitzel!1⟧
    Benvenuti!⏎Rete: CasaOlivo⏎Password: ⟦olivo e vite⟧
    Gente, mudei a senha do wi-fi pra ⟦brigadeiro22⟧
    ネットワーク名 Tsubaki-G⏎パスワード ⟦tsubaki 0423⟧
    Zoomのパスは⟦317752⟧です
    房间WiFi：Hotel_8F⏎WiFi密码：⟦hotel8888⟧
    邮箱密碼已重設為 ⟦Tw!50831⟧
    사무실 와이파이 비번은 ⟦office2027!⟧입니다
    Lily⏎we're here! what's the wifi⏎Network: Barn Owl⏎password's ⟦hootenanny⟧⏎it worked thank you
    Welcome to the co-working space⏎Members wifi Desk-Members⏎Key: ⟦flat-white-88⟧⏎Printer is on floor 2
    From: IT Service Desk⏎Your password has been reset. Your new password is:⏎⟦Otter-Canal-59⟧⏎You'll be asked to change it when you log in.
    Saved password⏎shop.example.com⏎User Name dev.patel@example.com⏎Password ⟦zyxFer-8nubki-qiwzam⟧⏎Last modified 12/3/26
    the laptop password is ⟦Marmite1987⟧ and the wifi is ⟦toastsoldiers⟧
    Webinar ID 812 3381 0926⏎Webinar passcode ⟦472019⟧⏎One tap mobile +16465550100,,81233810926#,,,,*⟦472019⟧#
    FTP host: ftp.example.com user: web12 pass: ⟦r4inDrop⟧
    Door password (don't tell the kids): ⟦pineapple⟧
    Aquí tienes el acceso a Netflix⏎correo: fam.ruiz@example.com⏎contra: ⟦Ruiz2027*⟧
    La contraseña del WiFi del apartamento es: ⟦solymar14⟧.
    Coucou ! Le mot de passe de l'ordi, c'est ⟦Caramel2019⟧
    Nom du réseau SFR_3381⏎Clé WPA ⟦k7vq2xm9plr4tz8w⟧
    Hier das WLAN-Passwort: ⟦Apfelstrudel 24⟧⏎Viel Spaß!
    Meeting-ID: 812 3381 0926⏎Kenncode: ⟦830561⟧
    Ti mando la password della posta: ⟦Gelato!Limone⟧
    Anota aí a senha do wifi ⟦maracuja2027⟧
    ゲストWi-Fiのパスワードは「⟦momiji-1126⟧」になります
    WiFi名称：茶语时光⏎密码 ⟦chayu666⟧
    노트북 비밀번호 ⟦minji0926⟧ 이야
    Airbnb⏎Wifi⏎Network: Fig Tree Loft⏎Password: ⟦figsandhoney⟧⏎Copy password
    Today's wifi password is ⟦CROISSANT⟧. Enjoy your coffee!
    VPN access⏎Server vpn.example.com⏎User t.hughes⏎Passphrase ⟦Rainy-Tuesday-Kettle⟧
    I've set up your account. Username is gran1948 and the password is ⟦Roses&Tea48⟧, write it down somewhere
    Topic: Weekly sync⏎Meeting ID 715 4823 8649⏎Passcode⏎⟦sync27⟧
    pwd=⟦Hx7!plm2⟧
    Wi-Fi del hotel⏎Usuario: hab214⏎Clave: ⟦marazul⟧
    mi contraseña de Spotify es ⟦rockandroll88⟧ por si la necesitas
    Mot de passe Wi-Fi⏎⟦LesTilleuls2027⟧
    Das neue Kennwort für den Drucker lautet ⟦Toner#386⟧.
    La password del router è ⟦Vesuvio79!⟧ con la V maiuscola
    Senha do e-mail: ⟦Saudade.2960⟧
    共有フォルダのパスワード：⟦Fuji3776!⟧
    会议号：715 482 386⏎入会密码：⟦9051⟧
    와이파이 이름 Haneul_5G⏎비밀번호 ⟦haneul2960⟧
    chalkboard⏎Soup: leek & potato⏎WiFi: TheCrown / ⟦pint0fbitter⟧
    Nan's tablet⏎email joan@example.com⏎password ⟦budgie⟧⏎dont change it
    Zoe: pw for the wedding photos gallery is ⟦zoeandraj⟧ x
    The guest password this week is ⟦Tangerine⟧, ask reception if it fails
    Access details⏎URL crm.example.com⏎User name Password⏎r.singh ⟦Qw8!zt#4⟧
    new wifi pass is ⟦hedgehog⟧ btw
    Kids tablet password = ⟦unicorns⟧
    Password⏎⟦m4ple syrup⟧⏎Strength good
    contraseña wifi ⟦pisoNuevo3⟧
    c'est quoi le mdp du wifi déjà ?⏎⟦raclette73⟧
    password wifi ⟦benvenuti⟧
    ログインID tanaka / パスワード ⟦Sakura_88⟧
    奶茶店的wifi密码是⟦naicha520⟧哦
    비번 ⟦tlqkf1234⟧ 로 바꿨어
    Passwords⏎Mail - ⟦ilovepizza99⟧⏎Films - ⟦Wifi4You⟧
    Clé de sécurité⏎⟦CHDH RGLG RV6V 4AR7 WM3W C4⟧
    The password to open the file⏎is ⟦harbor2027⟧. Let me⏎know if it works
  `);
});
