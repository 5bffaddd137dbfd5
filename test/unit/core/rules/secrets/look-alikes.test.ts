import { testLookAlikes } from '@test/support/secrets';

describe('what only looks like a secret', () => {
  testLookAlikes(`
    Use code SAVE20 at checkout for 20% off
    Your code WELCOME15 gets you 15% off your first order
    Promo code: SPRING2027
    Share your referral code SAM4821 and get $10
    Flat 4B, MG Road, Bengaluru, Karnataka⏎PIN code: 560001
    Deliver to: Anil Kumar, Sector 21, Noida, PIN 201301
    ZIP code 94107
    Area code 415
    Internet Accounts⏎Face ID & Passcode⏎AirDrop⏎Battery
    Wi-Fi⏎Fingerprint, face and password⏎Wallpaper
    411 11 111 111 11 1.1 1
    Map⏎Old Mill Building⏎1734 Harbour Green⏎Museum
    Order #482913 has shipped
    Booking confirmation code: HMX42K9P
    Your confirmation code is QX7K2P. Flight UA 1204 departs at 9:40
    Confirmation code HMX82KQ4 Check-in 3 PM
    Tracking code: 1Z999AA10123456784
    Error code: 0x80070005
    Process finished with exit code 1073
    commit 9fceb02d0ae598e95dc970b74767f19372d61af8⏎Fix password reset
    Email⏎Password⏎Forgot password?⏎Sign in
    Password must be at least 8 characters
    Your password was changed on 4 Jan 2027
    Password: required
    Your password is too weak
    Enter the 6-digit code we sent to +1 415 555 0132
    We sent a verification code to the number ending in 4421⏎Resend code in 0:45
    Change PIN⏎Enter your current PIN
    Pin to top⏎1204 likes
    Gate B22 Seat 14A Boarding 1140
    SWIFT code: DEUTDEFF500
    Sort code 20-45-77 Account 48291377
    Dress code: smart casual
    API_KEY=your_api_key_here
    const token = await getToken();
    password: process.env.DB_PASSWORD
    max_tokens: 4096
    The secret is patience and good butter
    Visual Studio Code 1.96.2
    Shopping list⏎1. milk⏎2. eggs⏎3. bread⏎4. butter⏎5. apples⏎6. rice⏎7. pasta⏎8. cheese⏎9. onions⏎10. tea⏎11. soap⏎12. salt
    Never share your recovery phrase with anyone. Our team will never ask for these words and you should keep them offline.
    IMEI 356938035643809
    https://www.youtube.com/watch?v=dQw4w9WgXcQ&utm_source=share
    Wi-Fi⏎HomeNet_5G⏎Connected⏎Neighbour2400
    VISA ****4421⏎Auth code: 048213⏎Total $42.50
    Password manager⏎1Password⏎Bitwarden
    Request ID: 550e8400-e29b-41d4-a716-446655440000
    Código postal: 28013
    Usa el código VERANO25 y obtén un 25% de descuento
    ¿Has olvidado tu contraseña?
    La clave es practicar todos los días
    Código de reserva: X7K2PQ
    Code postal 75011 Paris
    Votre code promo : BIENVENUE10
    Mot de passe oublié ?
    Le mot de passe est incorrect
    Fehlercode 4012
    Ihr Gutscheincode: SOMMER20 für 20 % Rabatt
    Passwort vergessen?⏎Jetzt registrieren
    Buchungscode: K7DD92
    Codice fiscale RSSMRA80A01H501U
    Il tuo codice sconto è ESTATE15
    Código de rastreio: BR123456789BR
    Esqueci minha senha⏎Entrar
    Cupom: use o código PRIMEIRA10
    クーポンコード：WINTER500
    パスワードをお忘れの方はこちら
    パスワードは8文字以上で入力してください
    エラーコード：2618-0516
    优惠码：NEW2027
    忘记密码？ 获取验证码
    订单号 202701061234 邮编 100080
    비밀번호를 잊으셨나요?
    쿠폰 코드 WELCOME5000
    인증번호가 오지 않나요? 고객센터 1588-1234
    Create account⏎Email⏎sam@example.com⏎Password⏎8+ characters, 1 number, 1 symbol⏎Continue
    Security alert⏎The password for sam1990 was changed from iPhone15 on Jan 4.
    Passwords⏎Search⏎All 214⏎Passkeys 3⏎Codes 5⏎Wi-Fi 12
    Enter the password for "NETGEAR42-5G"⏎Cancel Join
    what's the wifi password?⏎no idea, ask reception
    The password is on the fridge
    Verify it's you⏎We texted a code to (•••) •••-4421⏎Didn't get it? Call 1-800-555-0199
    Black Friday: enter code 2027 at checkout to save 30%
    Unlock 20% off with code DOOR20
    Join at kahoot.it⏎Game PIN: 482 9137
    Arduino Uno⏎const int ledPin = 13;⏎Serial.begin(9600);⏎pin 9 outputs 1023
    CHIP & PIN⏎PIN VERIFIED⏎AID A0000000031010⏎AUTH CODE 204817⏎TERMINAL 48120977
    Rahul Sharma⏎22 Park Street, Kolkata⏎PIN - 700016⏎Mobile 98300 12345
    Pincode 400053⏎Delivery in 2 days
    Windows Update⏎We couldn't install this update (0x800f0922). Error code 8024402
    HTTP status code 404⏎token expired at 1704371234
    Class code: x7k2m9q⏎Biology period 3
    Your table is booked! Confirmation code 48213. Friday 7pm, 4 people
    sha256: 9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08
    ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIExample0example1 sam@laptop
    Receive Bitcoin⏎Your wallet address⏎bc1qexample0example1example2example3x7k2
    API keys⏎Name Created Last used⏎staging sk-...x7k2 Jan 4 Never
    Key: C major⏎Tempo 120
    Top 10 tips: a strong password is essential. Never reuse passwords.
    Alarm⏎06:30 Weekdays⏎Steps 10482
    HS code 610910⏎Country of origin Portugal
    Your gift card balance is $12.40⏎Order number 112-4829137-7712044
    function checkPassword(password, hash) {⏎return bcrypt.compare(password, hash);
    Gate closes 1410⏎Booking ref K7DD92⏎Seat 22A
    Tu pedido 48120977 está en camino. Código de seguimiento: PQ48120977ES
    La contraseña debe tener entre 8 y 20 caracteres
    Clave del curso: MAT2041
    Code client : 4812097⏎Facture du 4 janvier
    Saisissez le code reçu par SMS au 06 12 34 56 78
    Ihr Passwort wurde erfolgreich geändert. Kundennummer 48120977
    Mit dem Code WINTER27 sparst du 10 €
    Codice cliente 48120977⏎Codice POD IT001E48120977
    Senha: A042⏎Guichê 3⏎Aguarde ser chamado
    Chave Pix: 0a1b2c3d-0000-4e5f-8a7b-1234567890ab
    認証コードを送信しました⏎090-****-4421⏎再送信まで 59秒
    予約番号 482913⏎チェックイン 15:00 鍵はフロントでお渡しします
    请输入验证码⏎验证码已发送至 138****4421
    股票代码 600519 贵州茅台
    비밀번호는 영문, 숫자 포함 8~20자
    승인번호 48120977⏎신한카드 12,000원
    Sign in⏎Email or phone⏎jordan_1988⏎Password⏎Show⏎Keep me signed in
    Welcome back⏎Member number⏎482913⏎Continue to sign in
    Two-step verification is on⏎Backup codes⏎8 codes remaining⏎Added 12 Mar 2026⏎Phone 415 555 0132
    Your PIN has been changed. If this wasn't you call 0345 734 5345
    Don't share your OTP with anyone. Rs 2500 debited from A/c XX4421. Ref 604118. Avl bal 18204
    A new sign-in on Pixel 8⏎IP 203.0.113.42⏎Chrome 131.0⏎If this was you, you don't need to do anything
    Here's your exclusive code: FREESHIP⏎Valid for 48 hours
    Thanks for signing up! Enter code HELLO10 to get $10 off
    Your unique discount code is 7KQ2-MX41. One use per customer.
    Garage sale Saturday⏎4821 Maple Drive⏎Doors open 9am
    Ford Focus 5 door⏎48213 miles⏎£6,250⏎Keyless entry, alarm
    Check engine light code P0420
    CPT code 99213 Office visit
    The door code will be sent on the day of arrival. Reservation 48120977
    Hotel Wi-Fi is free, no password needed. Room 1204
    How to create a strong password in 2027⏎8 min read
    Password expires in 14 days⏎Ticket INC0048213
    pip install tokenizers==0.15.2⏎Tokens used: 184203
    Issue key: PROJ-4821⏎Secret Santa budget 25
    Primary key id 550e8400-e29b-41d4-a716-446655440000
    GITHUB_TOKEN: \${{ secrets.GITHUB_TOKEN }}
    Transaction hash 0x5c504ed432cb51138bcf09aa5e8a410dd4a1e204ef84bfed1be16dfba1b22060⏎View in wallet
    USPS tracking 9400 1118 9922 3344 5566 77
    Loyalty card⏎6341 7700 1234 5678⏎Points 1204
    Sign in⏎docs.example.com/document/d/1aB2cD3eF4gH5iJ6kL7mN8oP/edit⏎Quarterly plan
    tomato basil garlic onion pepper olive lemon thyme parsley ginger celery carrot⏎seeds to plant this spring
    Enter PIN code to check delivery⏎110001⏎Check
    The Da Vinci Code (2006)
    Tu código de embarque: 4KQZ7T⏎Puerta 22 Asiento 14C
    Introduce tu contraseña para continuar
    Código de autorización 604118⏎Compra con tarjeta ****4421
    Code erreur 5003 : connexion impossible
    Votre mot de passe doit contenir 12 caractères minimum
    Sicherheitscode wurde an +49 *** 4421 gesendet
    Zahlung mit PIN⏎Genehmigungs-Nr. 604118⏎Terminal-ID 55018344
    La password è scaduta⏎Codice errore 1204
    Código do produto 604118⏎Porta de madeira
    パスワードを変更しました⏎2027/01/04 10:42
    商品コード 4901234567894 ポイント番号 604118
    密码错误，还可以尝试4次
    邀请码 K7Q2MX 注册立得20元
    비밀번호 5회 오류 시 이용이 제한됩니다 문의 15881234
    Reset password⏎Enter the email you signed up with and we'll send you a link.⏎Need help? 0808 157 0192⏎v4.12.0 (7302)
    Fraud alert: never tell anyone your PIN or one-time passcode. Forward scam texts to 7726.
    Your order 730215 is confirmed⏎Sign in to track it
    Enter verification code⏎Sent to n***@example.com⏎Expires in 09:58⏎1 2 3⏎4 5 6⏎7 8 9
    Members get early access. Presale code: ENCORE
    Give friends £10 with your code NADIA-7K2Q
    Shipping address⏎Meera Nair, Rose Villa⏎Thrissur 680001⏎PIN Code 680001
    Wi-Fi⏎Incorrect password⏎Seagrass_2.4GHz⏎SKY7302B
    Meeting ID: 930 2210 5518⏎The passcode is included in the link
    Key takeaways from Q4 2026⏎Revenue 730215⏎Password resets down 12%
    Passcode Lock On⏎Auto-Lock 30 seconds⏎Require Passcode Immediately
    npm ERR! code E404⏎npm ERR! code ELIFECYCLE
    Washer shows code F21, door stays locked. Model WTW5000
    Paint code 7302 Sage⏎Front door, 2 coats
    Locker 1204 is free now
    Seed catalogue 2027⏎Tomato, Basil, Kale
    Bank details⏎IFSC code HDFC0001234⏎MICR code 400240015
    My Switch friend code is SW-7302-1588-4410
    merge 7302a1b into main: rotate api key handling
    Verification complete⏎Reference number⏎73021588
    Código de descuento para tu próxima compra: 730215
    Tu contraseña ha sido actualizada el 04/01/2027 a las 10:42
    Code Wi-Fi disponible à la réception
    Numéro de dossier 730215⏎Connectez-vous pour confirmer
    Ihre PIN erhalten Sie in 3-5 Tagen per Post. Vorgang 730215
    Codice prenotazione (PNR) K7Q2MX⏎Carrozza 4 Posto 12A
    Digite sua senha de 6 dígitos⏎Agência 0730 Conta 44109-9
    暗証番号は他人に教えないでください お問い合わせ 0120-730-215
    验证码错误，请重新输入（错误码 7302）
    우편번호 06209 상품코드 730215
    Log in⏎Username⏎Password⏎Remember me⏎Trouble logging in?⏎Copyright 2027 Tidewell
    Choose a password⏎Use 12 or more characters with a mix of letters, numbers & symbols⏎Strength: Excellent
    Your password was reset successfully. If this wasn't you, contact support on 020 7946 0932.
    Check your phone⏎We've sent a 4-digit code to 07700 900932⏎Resend in 27s
    FLASH SALE⏎Extra 25% off everything⏎Code: FLASH25⏎Ends midnight
    Here is your personal code for a free dessert: SWEET5083
    Order confirmed⏎Confirmation number 50831627⏎Arrives Thu, Jan 7
    Booking.com⏎Hotel Juniper⏎Reservation code 3177520⏎Check-in from 15:00
    Add new address⏎House no. 42, 3rd Cross⏎PIN Code⏎560034⏎City Bengaluru
    Something went wrong⏎Sign-in failed (code 50126)⏎Correlation ID 0a1b2c3d-4e5f-6a7b-8c9d-0e1f2a3b4c5d
    Merge pull request #508 from acme/fix-token-refresh⏎a1b2c3d 2 hours ago
    Scan the QR code to pay⏎Table 12⏎Bill no. 5083
    BIC/SWIFT code NWBKGB2L⏎IBAN GB29 NWBK 6016 1331 9268 19
    Most people still use weak passwords, study of 150000 accounts finds
    Pinned message⏎Meet at gate 4, 1830 sharp
    Secret Garden Cafe⏎Open 0800-1600
    Key features⏎5000mAh battery⏎Wi-Fi 6E⏎Model SM-A556B
    do you remember the door code?⏎no sorry, call Sam on 555-0132
    OPENAI_API_KEY=<your key>⏎DATABASE_URL=postgres://localhost:5432/dev
    Serial number C02XK1ZZJG5H⏎Activation Lock Enabled
    Código postal 06600⏎Clave lada 55
    Introduce el código que te hemos enviado al 612 345 678
    Profitez de -20 % avec le code HIVER27
    Mot de passe⏎Confirmer le mot de passe⏎Créer mon compte
    Sendungsnummer 00340434161094042557⏎Zustellung an der Haustür
    Bitte geben Sie Ihre PIN ein⏎Noch 2 Versuche
    Codice articolo 508316⏎Serratura per porta blindata
    Sua senha expira em 30 dias⏎Protocolo 50831627
    ログイン⏎メールアドレス⏎パスワード⏎Googleでログイン
    请输入6位支付密码⏎¥128.00
    아이디 비밀번호 로그인⏎Apple로 계속하기
    Sign in to your account⏎Email address⏎dev.patel@example.com⏎Password⏎Forgotten it?⏎New here? Register
    Change password⏎Current password⏎New password⏎Must include 1 capital and 1 number
    Your verification code has expired. Request a new one.⏎Error 4013
    Password Checkup⏎Checked passwords for 128 sites⏎3 compromised⏎14 reused
    Get 500 bonus points with code FLY500. Book by 31 January.
    Voucher code⏎NEWYEAR2027⏎Applied: -£5.00
    Your reservation is confirmed⏎Confirmation code⏎HMK7VQ2XM9⏎Door instructions arrive 48 hours before check-in
    Ticket 472019: customer can't log in after password reset
    Anjali Rao⏎Plot 14, Jubilee Hills⏎Hyderabad, Telangana⏎Pin: 500033
    The boiler is showing fault code E119
    Deployed commit 1947c2e to production⏎Build 8305 passed
    Your parcel 3381092647 will be delivered today between 1300 and 1500
    Security⏎PIN⏎On⏎Fingerprint⏎2 added
    The key is under the mat, house number 1947
    Token price $0.0472⏎Supply 830561000
    Postcode lottery winners: code 3381 area
    Billing code 660381 for the Henderson project
    I can never remember my password lol
    Ingresa tu clave⏎¿Olvidaste tu clave?⏎Línea de ayuda 600 338 1092
    Código de barras 8412345678905
    Code-barres illisible, code article 472019
    Votre mot de passe a bien été modifié.
    Gutscheincode: NEU10 ab 50 € Bestellwert
    Passwort muss mindestens 10 Zeichen enthalten
    Inserisci il codice a 6 cifre inviato al numero 338 109 2647
    CEP 01310-100⏎Código do cliente 830561
    確認コードが届かない場合は再送信してください
    设置密码⏎8-20位，需包含字母和数字
    비밀번호가 변경되었습니다⏎2027.01.05 14:32
    Enter your password⏎tom.h@example.com⏎Show password⏎Try another way
    We'll never ask for your PIN, password or a one-time code. Call 159 if unsure.
    Two-factor authentication⏎Authenticator app On⏎Text message ending in 3864
    Spend $50, save $10. Use code TAKE10 in the app.
    Your invite code is TOMH2960. Share it with friends!
    Order no. 715482⏎Payment: Visa ending 3864⏎Authorisation code 905174
    PNR MVT4R8⏎Gate opens 0640⏎Seq 052
    Office address: Tower B, Cyber City, Gurugram, PIN 122002
    Installation failed with error code 1603
    git checkout 7154a2d⏎HEAD is now at 7154a2d Add login token
    Country code +351⏎Dial 2960 for reception
    Tax code 1257L⏎Payroll no. 386490
    Wrong passcode. Try again in 5 minutes
    Usa el cupón ENVIO0 en tu primer pedido
    Restablecer contraseña⏎Te enviaremos un enlace
    Code promo RENTREE27 valable jusqu'au 31/01
    Postleitzahl 80331⏎Ländercode DE
    Password dimenticata? Reimpostala qui
    Código de erro 2960. Tente novamente.
    郵便番号 150-0001⏎招待コード MVT4R8
    取件通知：您的订单 715482386 已发货
    인증이 완료되었습니다⏎접수번호 905174
    Password help⏎If you've forgotten your password, call the helpdesk on ext. 6402
    Code of the week: decode 7509 to win
    Unlock your phone to continue⏎1836 steps today
    Use promo SUMMER at the gate for 2-for-1 entry
    Your pickup order 6402 is ready at the front door
    Sign in with a passkey⏎Last used 04/01/2027
    Login failed for user 'sa'. Error: 18456
    Your security code is the 3 digits on the back of your card
    Visitor pass 750918⏎Building 4 reception
    NRI enquiry: my village pin code is 641001 near Coimbatore
    Wi-Fi calling is available. Call 611 for help
    Die PIN wurde dreimal falsch eingegeben. Karte 6402 gesperrt
    Le code de la route : 1836 questions
    El código del vuelo es IB6402
    Codice tributo 1836
    Seu código de rastreamento é 7509183645
    パスワード再設定のメールを送信しました
    活动代码 7509 满199减30
    행사 코드 1836 입력 시 10% 할인
  `);
});
