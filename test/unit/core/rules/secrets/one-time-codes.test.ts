import { testLastingSecrets, testOneTimeCodes } from '@test/support/secrets';

describe('a one-time code', () => {
  testOneTimeCodes(`
    ⟦G-482913⟧ is your Google verification code.
    Your Apple Account code is: ⟦730 114⟧. Don't share it with anyone.
    Your WhatsApp code: ⟦318-442⟧⏎Don't share this code with others
    Northbank will NEVER call you for this. To approve your payment of $250.00 with card ending 4421, enter ⟦90417733⟧
    ⟦662190⟧ is the OTP for your txn of Rs 2500 on card XX4421. Valid for 10 mins
    Verify your email⏎Hi Sam,⏎Enter this code in the next 10 minutes to finish signing in:⏎⟦4 8 2 9 1 3⟧⏎If this wasn't you, ignore this email.⏎© 2027 Acme Inc.
    Here is the Steam Guard code you need to login to account foxtrot:⏎⟦R7KQ2⟧
    Your confirmation code is below. Enter it in your open browser window and we'll help you get signed in.⏎⟦QJX-7TP⟧
    Authenticator⏎GitHub (sam)⏎⟦492 018⟧⏎Dropbox: sam@example.com⏎⟦771 305⟧⏎Amazon⏎⟦038 664⟧
    Yourverificationcode is⟦482913⟧
    Your one-time password is ⟦Kq7x9P⟧. It expires in 5 minutes.
    did you get the code?⏎yeah it's ⟦902113⟧, from the bank's 2FA text
    Tu código de WhatsApp: ⟦412-889⟧. No lo compartas.
    Banco Sur: usa la clave ⟦583920⟧ para confirmar tu compra de 59,90 EUR con tarjeta *4421. Caduca en 5 minutos
    ⟦771204⟧ es tu código de Instagram. No lo compartas.
    Votre code de vérification Doctolib est ⟦204 816⟧
    Pour valider votre achat de 84,20 EUR, saisissez le code ⟦55120983⟧. Ne le communiquez jamais.
    ⟦318207⟧ est votre code de connexion. Il expire dans 10 minutes.
    Ihre TAN für die Überweisung über 120,00 EUR lautet: ⟦664201⟧
    Dein Bestätigungscode lautet ⟦482 913⟧. Gib ihn nicht weiter.
    ⟦904417⟧ ist dein Amazon-Einmalkennwort.
    Ihr Sicherheitscode für die Anmeldung⏎⟦771902⟧⏎Der Code ist 15 Minuten gültig
    Il tuo codice di verifica è ⟦554102⟧
    Usa ⟦220913⟧ per autorizzare il pagamento di 45,00 EUR. Non condividerlo con nessuno
    Codice OTP: ⟦88120455⟧
    Use o código ⟦771 420⟧ para entrar na sua conta
    Token de segurança: ⟦662810⟧. Válido por 3 minutos
    認証コード：⟦４８２９１３⟧⏎このコードは10分間有効です
    【メルカリ】認証番号：⟦551203⟧ この番号を他人に教えないでください
    ワンタイムパスワードは⟦90441277⟧です。
    ⟦318842⟧ はあなたのログイン用コードです
    【淘宝】验证码⟦482913⟧，您正在登录，5分钟内有效，请勿泄露。
    【工商银行】您尾号4421的卡正在支付1280元，动态密码⟦771204⟧，客服95588
    您的驗證碼為 ⟦5521⟧，請於10分鐘內輸入
    ⟦660218⟧（登录验证码）。工作人员不会向您索要
    [Web발신]⏎[네이버] 인증번호 [⟦482913⟧]를 입력해주세요.
    본인확인 인증번호는 ⟦771204⟧입니다. 타인에게 절대 알려주지 마세요
    [카카오] 인 증 번 호 ⟦5521⟧
    9:41⏎< 72975⏎Text Message⏎Today 09:38⏎PayPal: ⟦204817⟧ is your security code. Don't share your code.⏎@www.paypal.com #⟦204817⟧
    Chase: DON'T share. Use code ⟦48120077⟧ to add payee J SMITH. We'll NEVER call to ask for it. Call us if you didn't request it.
    Your Tinder code is ⟦551870⟧ dont share
    Dear Customer, ⟦883104⟧ is your SECRET One Time Password for payment of INR 4,999.00 at FLIPKART via HDFC Bank Card 7712. Do not share it with anyone.
    Snapchat Code: ⟦102 938⟧. Happy Snapping! Do not share it or use it elsewhere!
    Mercado Libre: nunca te pediremos este número por teléfono. Tu código es ⟦601 772⟧
    Hola, Ana:⏎Escribe estos dígitos para iniciar sesión⏎⟦8 1 0 4⟧⏎Vence en 15 minutos.
    Ameli : votre code de sécurité à usage unique est le ⟦902184⟧. Il est valable 15 min.
    Verwende ⟦318 204⟧, um dein Instagram-Konto zu bestätigen.
    Die smsTAN für den Dauerauftrag über 650,00 EUR an IBAN ...4410 ab 01.02.2027 ist ⟦902231⟧
    Poste Italiane: stai autorizzando un bonifico di 200,00 euro. Il codice per confermare e' ⟦482017⟧
    ⟦771902⟧ è il tuo codice Subito. Scade tra 10 minuti
    Nubank: nunca passe este código para outra pessoa. Código: ⟦551 029⟧
    MB WAY: introduza o codigo ⟦204981⟧ para ativar o servico
    【楽天】ログインするには、次の６桁の数字を入力してください。⏎⟦８８１２０４⟧⏎有効期限：１５分
    ｾｷｭﾘﾃｨｺｰﾄﾞ:⟦771204⟧⏎他人に教えないでください
    【京东】⟦204817⟧为您的注册验证码,请在30分钟内完成注册。
    【招商银行】您向张三(尾号7781)转账5000元，短信验证码为⟦882019⟧，序号31。
    [토스] 인증번호는 [⟦204981⟧] 입니다.
    [TikTok] ⟦5820⟧ is your verification code, valid for 5 minutes. To keep your account safe, never forward this code.
    Inbox⏎⟦917340⟧ - Your Spotify login code⏎Hi, enter this code to continue logging in without a password:⏎⟦917 340⟧
    Venmo here! NEVER share this code via call/text. ONLY YOU should enter the code. Code: ⟦300918⟧
    Can you read me the number they just sent you⏎⟦559 201⟧⏎thx, logged in
    CaixaBank: Nunca facilites esta clave. Para el Bizum de 40,00 EUR a JUAN P. la clave es ⟦118274⟧
    SG : Code Sécurité ⟦771093⟧ pour l'ajout du bénéficiaire M. MARTIN. Ne jamais le transmettre.
    Sparkasse: Für die Anmeldung im Online-Banking verwenden Sie bitte folgende TAN ⟦550183⟧
    Ihr Microsoft-Konto⏎Sicherheitscode: ⟦7710935⟧⏎Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.
    SPID - usa ⟦40918827⟧ come codice per l'accesso. Non comunicarlo.
    Itaú: use ⟦664019⟧ para validar sua compra de R$ 349,90 no cartão final 7712
    三井住友カード⏎ご利用金額：12,800円⏎ワンタイムパスワード⏎⟦550183⟧
    LINEの認証番号「⟦7710⟧」をアプリで入力してください
    【微信】⟦604118⟧（微信验证码，勿转发）
    [Web발신]⏎[KB국민은행] 인증번호⏎⟦604118⟧⏎보이스피싱 주의
    Harborline CU: Did you try to link a new device? If so your temporary ID code is ⟦29 40 81⟧. We won't ask for it by phone. Msg&data rates may apply
    Almost there, Nadia⏎Pop this into the app to finish creating your account⏎⟦3907⟧⏎It only works for the next half hour.⏎Fernway Ltd, 12 Wharf Rd, London N1 7GR
    Quillpay⏎⟦847 120⟧ authorises a payment of GBP 310.00 to K LEWIS. If you weren't expecting this call 0800 555 0110
    2-Step Verification⏎Enter code⏎⟦G-550281⟧⏎Don't ask again on this computer⏎Next
    Tokens⏎Fastmail⏎ines@example.com⏎⟦204 551⟧ 12⏎Cloudflare⏎ines@example.com⏎⟦918 003⟧ 12
    OTP for Aadhaar (XX4410) is ⟦730215⟧(valid for 10 mins).Call 1947 for info
    Banco Ribera informa: para firmar la transferencia de 1.250,00 EUR introduzca ⟦48KP20⟧. No se la facilite a nadie
    Tu clave de un solo uso para Correos es la ⟦9930⟧.
    Crédit du Lac : ⟦551 870⟧ est le code pour confirmer l'ajout de votre carte à Apple Pay
    Vérifiez votre identité⏎Nous avons besoin de savoir que c'est bien vous.⏎⟦6 2 0 9 4 1⟧⏎Valable 10 minutes
    Banca Lario: per completare l'operazione inserisci il codice⟦620941⟧ entro 60 secondi
    【青禾外卖】⟦6209⟧，这是你的登录校验码，10分钟内有效
    [한빛페이] 본인 확인을 위해 ⟦730215⟧ 을(를) 입력해 주세요
    Your Kestrel Air sign-in code is ⟦508316⟧. Booking ref QX7K2P. Valid for 15 mins.
    Correo⏎Confirma tu dirección⏎Hola, Lucía. Este es el código que necesitas para activar tu cuenta:⏎⟦317 752⟧⏎Si no lo has pedido, ignora este mensaje.
    Impots.gouv : pour vous connecter à votre espace, votre code est ⟦508316⟧ (valable jusqu'à 18h42)
    Nordlicht Bank: Bitte bestätigen Sie die Zahlung von 84,10 EUR an Lumen mit dem Code ⟦619504⟧.
    Olá! Seu código para confirmar o pedido 48120 é ⟦3177⟧. Ele expira em 5 min.
    【つばさ証券】ログインの確認コードをお知らせします。⏎⟦508316⟧⏎有効期限は10分です。
    [星河银行]您正在修改登录密码,验证码:⟦317752⟧,打死也不要告诉别人
    【云杉】⟦508316⟧是您的短信验证码
    [Web발신]⏎[다온쇼핑] 고객님의 인증 코드는 ⟦2748⟧ 입니다.
    Ridgeway Bank: ⟦194 726⟧ is the code to confirm your £1,250.00 transfer to A PATEL (acct ending 3381). We will never ask you for it.
    Confirm your email address⏎There's one quick step before creating your account. Please enter this verification code to get started:⏎⟦830561⟧⏎Verification codes expire after two hours.
    Your MyChart code is: ⟦472019⟧. This code will expire at 3:42 PM EST.
    Use verification code ⟦66038⟧ for Quarry authentication.
    Mum⏎The bank sent me this, is it real?⏎"Your one time passcode is⏎⟦7741 0926⟧"⏎Don't give it to anyone!!
    Login attempt from Lisbon⏎Type the following into the box on the other screen.⏎⟦193 - 884⟧
    Para restablecer tu contraseña, ingresa este código:⏎⟦472019⟧
    Il codice per reimpostare la password è ⟦194726⟧. Ha una validità di 10 minuti
    ご登録ありがとうございます。認証コードは ⟦830561⟧ です。30分以内にご入力ください。
    【平安好车】尊敬的客户，您本次操作的验证码：⟦4720⟧（3分钟有效），如有疑问请致电95511
    [국세청] 인증번호 ⟦194726⟧ 를 입력하세요. (유효시간 3분)
    Your Brightwater account⏎Someone asked to sign in as tom.h. Your single-use code is below and is valid until 16:20 UTC.⏎⟦715482⟧⏎Brightwater Inc, 500 Market St, San Francisco, CA 94105
    ⟦3864⟧ is your OTP to complete Rs.749 payment at Swiggy. Do not share. -ICICI Bank
    Sign-in code: ⟦MVT-4R8⟧⏎Requested from Safari on macOS
    Tu código para iniciar sesión en Tiendita es el ⟦296053⟧. Si no fuiste tú, cambia tu contraseña.
    Bonjour Léa, voici votre code de vérification à saisir dans l'application :⏎⟦386 490⟧
    Ihr Code lautet: ⟦905174⟧. Bitte geben Sie ihn innerhalb von 10 Minuten ein.
    Código de segurança Mercado Azul: ⟦715482⟧. Não informe a terceiros.
    【ひかり銀行】振込の認証番号は「⟦38649051⟧」です。振込先：ヤマダ タロウ 金額：50,000円
    【顺风出行】登录验证码 ⟦9051⟧，请勿告知他人。
    [별빛마켓] 인증번호는 ⟦296053⟧입니다. 정확히 입력해주세요.
    [Binance] Verification code:⟦918364⟧.You are trying to withdraw 0.25 BTC.
    Apple Account Verification Code⏎Enter this verification code on your other device to sign in.⏎⟦3 6 4 5 0 8⟧⏎OK
    Nequi: tu clave dinámica es ⟦509183⟧ y vence en 60 segundos
    Mit dem Code ⟦183645⟧ schließen Sie Ihre Registrierung ab.
    Shopee: NAO COMPARTILHE. Codigo ⟦091836⟧ para alterar seu telefone
    您正在绑定手机，校验码是⟦750918⟧
    ⟦5820⟧ is your Blue⏎Harbour verification code
  `);
});

describe('a code that nothing shows to be short-lived', () => {
  testLastingSecrets(`
    Code: ⟦7741⟧. Never share this code.
    Your Uber code is ⟦2019⟧. Never share it.
    Seu código do iFood é ⟦4821⟧. Não compartilhe.
    <#> ⟦8841⟧ is your Lyft code⏎FA+9qCX9VSu
    Votre code Vinted : ⟦4428⟧
    gov.br - O seu código é ⟦118 204⟧
    Dein Code für Kleinmarkt: ⟦2748⟧
  `);
});
