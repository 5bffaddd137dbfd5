import { testLastingSecrets } from '@test/support/secrets';

describe('a recovery code, a setup key or a seed phrase', () => {
  testLastingSecrets(`
    Save your backup codes⏎⟦4821 9930⟧ ⟦1177 2054⟧⏎⟦6638 0192⟧ ⟦5510 7743⟧⏎⟦9021 3388⟧ ⟦7406 1259⟧⏎You can only use each backup code once.
    Recovery codes⏎Keep these somewhere safe. If you lose your device they are the only way into your account.⏎⟦a1b2c-3d4e5⟧⏎⟦f6a7b-8c9d0⟧⏎⟦abcde-fabcd⟧⏎⟦11223-34455⟧⏎Download Print Copy
    Your Recovery Key⏎⟦RX4K-77PL-QM41-ZZ09-AB3D-K2LM-90TT⟧
    Keep your recovery key where you will find it again.⏎⟦A4TQ-1ZLM-X3RB-9USD⟧
    BitLocker recovery key⏎⟦123456-234567-345678-456789-567890-678901-789012-890123⟧
    Can't scan the QR code? Enter this key manually:⏎⟦JBSW Y3DP EHPK 3PXP⟧
    Setup key: ⟦jbsw y3dp ehpk 3pxp mzxw 6ytb⟧
    Secret Recovery Phrase⏎⟦1. abandon 2. ability 3. able⏎4. about 5. above 6. absent⏎7. absorb 8. abstract 9. absurd⏎10. abuse 11. access 12. accident⟧⏎Continue
    seed: ⟦legal winner thank year wave sausage worth useful legal winner thank yellow⟧
    ⟦letter advice cage absurd amount doctor acoustic avoid letter advice cage above⟧
    Write down these words in order⏎⟦1 ozone 7 grace⏎2 drill 8 pudding⏎3 grab 9 thank⏎4 fiber 10 cruise⏎5 curtain 11 elder⏎6 lamp 12 eight⟧
    Códigos de recuperación⏎1. ⟦48219930⟧⏎2. ⟦11772054⟧⏎3. ⟦66380192⟧
    Codes de secours⏎⟦k2lm-90tt⟧ ⟦ab3d-zz09⟧⏎⟦qm41-77pl⟧ ⟦rx4k-1b1b⟧
    Wiederherstellungsschlüssel: ⟦AB3D-K2LM-90TT-RX4K⟧
    バックアップコード⏎⟦4821 9930⟧⏎⟦1177 2054⟧
    请抄写助记词⏎⟦ozone drill grab fiber curtain grace⟧⏎⟦pudding thank cruise elder eight picnic⟧
    복구 코드⏎⟦7KQ2M-XX41B⟧⏎⟦PL09D-AB3DK⟧
    Two-factor authentication is on⏎If you lose your phone, use one of these to get back in:⏎⟦k7x2 m9qp⟧⏎⟦4hd8 w2zt⟧⏎⟦9rn3 b6vc⟧⏎Done
    discord_backup_codes.txt⏎* ⟦x7k2-m9qp⟧⏎* ⟦hdwz-tnbv⟧⏎* ⟦9rn3-b6vc⟧
    Save this single-use backup code in a safe place.⏎⟦k7x2m9qp4hd8⟧
    MetaMask⏎⟦tiger orbit velvet canyon⟧⏎⟦maple frost eager lunar⟧⏎⟦pilot ribbon salad whale⟧⏎Copy to clipboard
    Phrase de récupération⏎⟦01 Tiger⏎02 Orbit⏎03 Velvet⏎04 Canyon⏎05 Maple⏎06 Frost⏎07 Eager⏎08 Lunar⟧
    Authentifizierungs-App einrichten⏎Scanne den QR-Code oder gib den folgenden Code ein:⏎⟦MZXW6YTBOI4DQNRT⟧
    Codici di backup⏎⟦0412 8830⟧ ⟦9921 0475⟧⏎⟦3308 1147⟧ ⟦2019 2024⟧
    GitHub⏎Download your recovery codes⏎You can use recovery codes as a second factor to authenticate in case you lose access to your device. We recommend saving them with a secure password manager.⏎• ⟦8f2c1-77ab0⟧ • ⟦d41e9-0c3f5⟧⏎• ⟦19b7a-e62d4⟧ • ⟦c05f8-3a91e⟧
    Microsoft account⏎Your new code is:⏎⟦7KQ2M-XX41B-PL09D-AB3DK-RT55N⟧⏎Print this recovery code and keep it somewhere safe
    Trust Wallet⏎Back up secret phrase⏎⟦1cactus 2river 3mango⏎4shield 5opera 6ticket⏎7gravity 8lemon 9vessel⏎10north 11puzzle 12anchor⟧
    ledger words - ⟦cactus, river, mango, shield, opera, ticket, gravity, lemon, vessel, north, puzzle, anchor⟧
    Frase de recuperação⏎⟦abacate baleia caneta dilema esquilo farinha girafa hiena igreja janela lagosta manada⟧
    Deine Backup-Codes⏎⟦604 118 77⟧⏎⟦771 093 20⟧⏎⟦550 183 44⟧
    Configura la app de autenticación⏎¿No puedes escanearlo? Usa este código⏎⟦gezd gnbv gy3t qojq⟧
    備用驗證碼⏎1. ⟦6041 1877⟧ 2. ⟦7710 9320⟧
    1Password Emergency Kit⏎Secret Key⏎⟦A3-7KQ2MX-X41BPL-09DAB-3DKRT-55NQW-8ZC2H⟧
    Keep these somewhere safe⏎Each one can be used once if you can't get a text.⏎⟦7302-1588⟧⏎⟦4410-9930⟧⏎⟦6209-4155⟧⏎I've saved them
    Account recovery⏎Your 28-character key⏎⟦7KQ2 MXX4 1BPL 09DA⟧⏎⟦B3DK RT55 NQW8⟧
    don't lose this⏎⟦harvest noble quiz timber eagle frozen social wagon insect jelly marble oxygen⟧
    Set up authenticator⏎1. Install an app⏎2. Scan, or type the secret⏎⟦KRSX G5CT MVRX EZLU⟧⏎3. Enter the 6-digit code
    Vos codes de récupération⏎⟦QKZVH-WMTRP⟧⏎⟦LXDNB-CFGJS⟧⏎Télécharger
    リカバリーキー⏎⟦7KQ2-MXX4-1BPL-09DA-⟧⏎⟦B3DK-RT55-NQW8⟧
    Backup codes⏎Keep these backup codes somewhere safe but accessible.⏎1. ⟦5083 1627⟧ 6. ⟦2748 6195⟧⏎2. ⟦3177 5204⟧ 7. ⟦0932 4402⟧⏎(elena@example.com)⏎Generated 5 Jan 2027
    Phantom⏎Secret Recovery Phrase⏎This is the only way to recover your account.⏎⟦1. glove 2. napkin⟧⏎⟦3. arctic 4. fossil⟧⏎⟦5. umbrella 6. kitten⟧⏎⟦7. december 8. oyster⟧⏎⟦9. volcano 10. jeans⟧⏎⟦11. rhythm 12. cinnamon⟧
    Enable 2FA⏎Scan the QR code with your authenticator app⏎Or use this secret: ⟦ONSWG4TFOQQGK6DBNVYGYZI⟧
    복구 구문을 적어 두세요⏎⟦glove napkin arctic fossil umbrella kitten⟧⏎⟦december oyster volcano jeans rhythm cinnamon⟧
    Save your recovery codes⏎If you lose your device you can use these to sign in.⏎⟦k7vq2-xm9pl⟧ ⟦r4tz8-wb3nd⟧⏎⟦h5cy6-gf1js⟧ ⟦q9uae-2kd7m⟧⏎Copy Download
    Two-factor setup⏎Account: dev@example.com⏎Key: ⟦NBSW Y3DP O5XX E3DE⟧⏎Time based: Yes
    Your seed phrase⏎⟦1 ladder 2 coconut 3 visit⟧⏎⟦4 ranch 5 symbol 6 turtle⟧⏎⟦7 embark 8 honey 9 wrist⟧⏎⟦10 olympic 11 bamboo 12 dune⟧
    Codici di recupero⏎⟦1947-2655-8305⟧⏎⟦4720-1966-0381⟧
    恢复密钥：⟦K7VQ-2XM9-PLR4-TZ8W-B3ND⟧
    Your backup codes⏎Use each code only once⏎⟦296053⟧ ⟦715482⟧ ⟦386490⟧⏎⟦905174⟧ ⟦120958⟧ ⟦647731⟧
    Wallet backup⏎Write these 12 words down⏎⟦pencil galaxy mixed⟧⏎⟦ostrich fabric dawn⟧⏎⟦relief tomato wisdom⟧⏎⟦inner sketch canoe⟧
    Impossible de scanner ? Saisissez cette clé :⏎⟦OBQX G43X N5ZG IMJS⟧
    Wiederherstellungscodes⏎⟦mvt4-r8hx⟧⏎⟦7plm-2qd9⟧
    Emergency scratch codes are:⏎⟦64027509⟧⏎⟦18364508⟧⏎⟦27509183⟧
    Mnemonic: ⟦saddle frog ivory merit plastic upgrade cabin dolphin lottery near theme youth⟧
    Clave de configuración⏎⟦mfrg gzdf mztw q2lk⟧
  `);
});

describe('a key or a token, all of them made up', () => {
  testLastingSecrets(`
    export OPENAI_API_KEY=⟦sk-proj-EXAMPLE0000example1111EXAMPLE⟧
    Make sure to copy your personal access token now.⏎⟦ghp_EXAMPLE0000example1111EXAMPLE22⟧
    aws_access_key_id = ⟦AKIAIOSFODNN7EXAMPLE⟧⏎aws_secret_access_key = ⟦wJalrXUtnFEMI/K7MDENG/bPxRfiCYEXAMPLEKEY⟧
    PORT=3000⏎DB_PASS=⟦madeup⟧⏎JWT_SECRET="⟦not-a-real-secret⟧"⏎NODE_ENV=production
    DATABASE_URL=postgres://app:⟦s3cr3tpw⟧@db.example.com:5432/app
    Server=db;User Id=sa;Password=⟦Example!23⟧;Encrypt=true
    curl -H "Authorization: Bearer ⟦eyJhbGciOiJub25lIn0.eyJzdWIiOiJleGFtcGxlIn0.ZXhhbXBsZQ⟧"
    -----BEGIN OPENSSH PRIVATE KEY-----⏎⟦bWFkZSB1cCBmb3IgYSB0ZXN0IGFuZCBubyBrZXkgYXQgYWxs⟧⏎⟦ZXhhbXBsZQ==⟧⏎-----END OPENSSH PRIVATE KEY-----
    https://example.com/reset?token=⟦0a1b2c3d4e5f6a7b8c9d⟧&lang=en
    https://example.zoom.us/j/84522109934?pwd=⟦RXhhbXBsZTEyMw⟧
    { "client_id": "web", "client_secret": "⟦example0secret1value2⟧" }
    const apiKey = '⟦0123abcd4567ef890123abcd⟧';
    Secret key⏎⟦sk_test_EXAMPLE0000example⟧⏎⟦1111EXAMPLE2222⟧⏎Created Jan 4
    Product key: ⟦AAAAA-BBBB1-CCCC2-DDDD3-EEEE4⟧
    https://hooks.slack.com/services/⟦T0000/B0000/EXAMPLE0example1⟧
    Reset your password: https://example.com/reset-password/⟦Zx81example77Qp02LmA⟧
    Clave API: ⟦0a1b2c3d4e5f6a7b8c9d0e1f⟧
    APIキー⏎⟦AIzaEXAMPLE0000example1111EXAMPLE222⟧
    私钥：⟦0x00112233445566778899aabbccddeeff00112233445566778899aabbccddeeff⟧
    mysql -u root --password=⟦example99⟧ shop
    STRIPE_KEY=⟦sk_live_EXAMPLE00example11⟧⏎SMTP_PASSWORD=⟦made up words here⟧⏎DEBUG=false
    redis://:⟦example0pw⟧@cache.example.com:6379/0
    environment:⏎POSTGRES_USER: app⏎POSTGRES_PASSWORD: ⟦notreal⟧
    Use this token to access the HTTP API:⏎⟦1234567890:AAExample0example1Example2example3Ex⟧
    here's the key for staging ⟦0a1b2c3d4e5f60718293a4b5c6d7e8f9⟧ don't commit it
    API key⏎⟦0a1b2c3d4e5f6a7b8c9d0e1f⟧⏎⟦2a3b4c5d⟧
    x-api-key: ⟦ex4mpl3ex4mpl3ex4mpl3⟧
    Account SID AC00112233445566778899aabbccddeeff⏎Auth Token ⟦ffeeddccbbaa99887766554433221100⟧
    Tap to sign in: https://app.example.com/l?t=⟦Zx81Lq77Qp02LmAb93KdT5⟧
    //registry.example.com/:_authToken=⟦0a1b2c3d-0000-4e5f-8a7b-1234567890ab⟧
    Your app password for your device⏎⟦qkzv hwmt rplx dnbc⟧
    Save your key⏎Please save this secret key somewhere safe. You won't be able to view it again.⏎⟦sk-EXAMPLE0example1EXAMPLE2exa⟧ Copy
    MONGO_URI="mongodb+srv://admin:⟦Ex4mple%21⟧@cluster0.example.net/prod"
    client = Client(api_key="⟦ex-0a1b2c3d4e5f6a7b⟧")
    git clone https://⟦ghp_EXAMPLE0000example1111EXAMPLE22⟧@example.com/acme/app.git
    DefaultEndpointsProtocol=https;AccountName=acme;AccountKey=⟦ZXhhbXBsZTAwMDBleGFtcGxlMTExMQ==⟧;EndpointSuffix=core.windows.net
    [Interface]⏎PrivateKey = ⟦ZXhhbXBsZTAwMDBleGFtcGxlMTExMWV4YW1wbGUyMjI=⟧⏎Address = 10.0.0.2/32
    SECRET_KEY = '⟦django-insecure-ex4mple!#0(made)up*key⟧'
    Cookie: session=⟦0a1b2c3d4e5f6a7b8c9d0e1f⟧; theme=dark
    Access key Secret access key⏎⟦AKIAIOSFODNN7EXAMPLE⟧ ⟦wJalrXUtnFEMI/K7MDENG/bPxRfiCYEXAMPLEKEY⟧
    <password>⟦ex4mplePw⟧</password>
    $ cat .env.local⏎NEXT_PUBLIC_URL=http://localhost:3000⏎NEXTAUTH_SECRET=⟦ZXhhbXBsZTAwMDBleGFtcGxl⟧⏎RESEND_KEY=⟦re_Ex4mple_0a1b2c3d4e⟧
    Developers > Tokens⏎New token created. Copy it now, it won't be shown again⏎⟦fw_live_0a1B2c3D4e5F6a7B8c9D0e1F⟧⏎Scopes: read, write
    jdbc:mysql://db.example.com/shop?user=app&password=⟦Ex4mple⟧
    Unsubscribe or sign in instantly at https://mail.example.com/go?auth_token=⟦Ex4mple0a1B2c3D⟧⏎⟦4e5F6a7B8c9D⟧
    Client ID 7302158841⏎Client secret⏎⟦Ex4~mple.0a1B2c3D_4e5F6a7B8c⟧
    Lizenzschlüssel ⟦7302-1588-4410-9930⟧
    -----BEGIN RSA PRIVATE KEY-----⏎⟦bWFkZSB1cCBmb3IgYSB0 ZXN0IGFuZCBubyBrZXkg⟧⏎⟦YXQgYWxsIGV4YW1wbGUgZXhhbXBsZSBleGFtcGxl⟧
    config.yml⏎database:⏎host: db.internal⏎username: shop⏎password: ⟦made_up_42⟧⏎pool: 5
    export TWILIO_AUTH_TOKEN=⟦00112233aabbccdd00112233aabbccdd⟧
    Marco⏎use this one for now ⟦sk-ant-api03-Ex4mple0Ex4mple1Ex4mple2⟧⏎will rotate tmrw
    amqps://worker:⟦Ex4mplePw⟧@mq.example.com/prod
    https://files.example.com/report.pdf?X-Amz-Expires=900&X-Amz-Signature=⟦00112233aabbccdd0a1b2c3d⟧
    Bot User OAuth Token⏎⟦xoxb-0000000000-1111111111-Ex4mpleEx4mple⟧⏎Reinstall to Workspace
    SENDGRID_API_KEY=⟦SG.Ex4mple0a1B2c.Ex4mple3D4e5F6a7B8c⟧⏎MAIL_FROM=hello@example.com
    Personal access token⏎⟦glpat-Ex4mple0a1B2c3D4e5F⟧⏎Make sure you save it
    headers = {"Authorization": "Token ⟦00112233aabbccdd0a1b2c3d⟧"}
    mysql://root:⟦notreal⟧@127.0.0.1:3306/shop
    Join my family vault: https://vault.example.com/accept?invite=12&key=⟦Ex4mple0a1B2c3D4e⟧
    ANTHROPIC_API_KEY=⟦sk-ant-Ex4mple-0a1B2c3D4e5F⟧
    spring.datasource.password=⟦made0up⟧
    Your API token⏎⟦00112233445566778899aabbccddeeff0a1b2c3d⟧⏎Regenerate Revoke
    https://example.com/magic?token=⟦Ex4mple0a1B2c3D4e5F⟧
    AWS_SESSION_TOKEN=⟦Ex4mple0a1B2c3D//////4e5F6a7B==⟧
    token: ⟦hf_Ex4mpleEx4mpleEx4mple00⟧
  `);
});
