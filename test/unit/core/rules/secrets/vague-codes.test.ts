import { testSecrets } from '@test/support/secrets';

describe('a code whose message says little of its purpose', () => {
  testSecrets(`
    Use ⟦551902⟧ as Microsoft account security code
    Telegram code: ⟦48213⟧⏎You can also tap on this link to log in
    Enter ⟦4471⟧ to verify your phone number. Reply STOP to 89203 to opt out
    Your veriﬁcation c0de is ⟦48291O⟧
    Introduce ⟦4410⟧ para verificar tu número
    Finish logging in⏎Someone tried to log in from Chrome on Windows near Leeds.⏎If it was you, type the number below.⏎⟦77 12 04⟧⏎Not you? Secure your account
    Your passcode is ⟦227190⟧. It's good for 3 minutes.
    Hi Maria,⏎Your temporary Notion login code is⏎⟦fuzzy-lamp-otter-brick⟧⏎If you didn't try to log in you can ignore this.
    Here's your GitHub launch code!⏎Continue signing up by entering the code below:⏎⟦40217755⟧
    BBVA: Para completar la operación de 300,00 EUR a la cuenta ES12****7781 teclea el código ⟦7H2K9Q⟧
    Leboncoin⏎Bonjour,⏎Pour confirmer votre adresse e-mail, voici votre code :⏎⟦4 0 1 7 7⟧
    Paiement de 129,00 EUR chez FNAC. Code à saisir : ⟦77120458⟧. Si vous n'êtes pas à l'origine de cette opération, contactez-nous
    Yahoo! JAPAN⏎確認コード：⟦4410⟧⏎上記の番号を画面へ入力してください。
    [국외발신]⏎⟦7712⟧ 코드를 사용하여 로그인하세요
    Messages now⏎Wells Fargo⏎Wells Fargo will never call or text you for this code. Advanced Access code ⟦604 118⟧ for online wire.
    Your LinkedIn PIN⏎Hi Priya, use this PIN to complete your sign-in:⏎⟦381170⟧⏎LinkedIn Corporation, 1000 W Maude Ave, Sunnyvale, CA 94085
    GOV.UK: ⟦44182⟧ is your Universal Credit access code
    Reset your password⏎We got a request to reset the password of your account. Here's what you need:⏎⟦8X4-K2M⟧⏎Expires in 30 minutes
    Glovo: ⟦6671⟧ es el código para acceder a tu cuenta
    【玉山銀行】網路交易金額TWD 1,280，網頁識別碼KQZT，交易密碼⟦771093⟧，10分鐘內有效
    Notification Centre⏎Mail 2m ago⏎Brightdesk⏎Sign-in attempt: ⟦WQ4-9ZD⟧ is the code⏎Weather 5m ago⏎Rain at 14:00
    Hallo Jonas, mit ⟦73021⟧ kannst du dich jetzt bei Radlwerk einloggen.
    Ihr Freischaltcode für die App lautet ⟦4410-9930⟧ und ist 5 Minuten gültig
    Seu token é ⟦730215⟧. A Caixa nunca liga pedindo esse número
    ご本人確認のため、以下の番号をご入力ください⏎⟦9930⟧⏎みなと銀行
    Tidewell⏎to me⏎Let's make sure it's really you⏎Someone is trying to change the email on your account. To allow it, use the following code.⏎⟦K4F 9TD⟧⏎Thanks,⏎The Tidewell Team
    DO NOT SHARE: ⟦61950427⟧ is the passcode to set up a new payee ending 0932. Not you? Call us now.
    ⟦2748⟧ - use this to log in to Parkeasy
    Security code for your order of $84.10 at Lumen Store: ⟦317752⟧. Card ending 0932.
    Facebook⏎⟦FB-50831⟧ is your Facebook confirmation code
    Santa Clara Banco: Compra de 84,10EUR en LUMEN con tu tarjeta *0932. Codigo de confirmacion: ⟦2748⟧
    Utilise ⟦317752⟧ pour réinitialiser ton mot de passe
    Gentile cliente, per accedere all'area riservata utilizzi il seguente codice: ⟦50831627⟧
    Hola, tu código de Rappi es ⟦8305⟧. Recuerda que nadie te lo pedirá.
    Votre code d'activation à 6 chiffres est : ⟦660381⟧. Ne le partagez avec personne.
    Achat de 1 250,00 EUR sur VOYAGES-SUD. Pour confirmer, tapez ⟦19472655⟧
    Ihr Verifizierungscode für die Packstation-App ist ⟦830561⟧
    Um die Anmeldung abzuschließen, gib bitte diese Zahl ein:⏎⟦4720⟧
    ⟦660381⟧ é o seu código de acesso ao Meu Banco. Válido até 14:32
    Oakline Insurance: use ⟦2 9 6 0 5 3⟧ to access your policy documents. Don't share this number.
    Clave de confirmación: ⟦7154⟧. Operación: alta de beneficiario
    Per confermare il tuo numero usa il codice ⟦2960⟧
    Penfold Energy⏎To see your bill, key in ⟦640 275⟧ on our website. It lapses in a quarter of an hour.
    Your Discord security code is: ⟦275091⟧
    Hola! Para ver tus resultados escribe ⟦6402⟧ en la página. No compartas este número
    La Poste Identité Numérique - code ⟦7509⟧ - à ne communiquer sous aucun prétexte
    Il tuo codice Poste è ⟦40275⟧, non darlo a nessuno
    SMS認証用のパスコード ⟦6402⟧ を入力してください
    카카오 계정 확인 코드: ⟦36450827⟧
  `);
});
