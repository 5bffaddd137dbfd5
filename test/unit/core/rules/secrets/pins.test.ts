import { testLastingSecrets } from '@test/support/secrets';

describe('a PIN, or the code of a door or a locker', () => {
  testLastingSecrets(`
    Door code is ⟦4821#⟧
    The code for the front gate is ⟦1975⟧, then press the key symbol
    Check-in after 3pm. Keys are in the lockbox, combination ⟦0427⟧. Apartment 1204.
    Your parcel is ready at Locker 14. Pickup code: ⟦482 913⟧. Collect by 12 Jan.
    garage is ⟦7731⟧ and the alarm is ⟦2580⟧
    Your new card PIN is ⟦4417⟧
    SIM PIN ⟦0000⟧⏎PUK ⟦48291377⟧
    To get in, punch ⟦5590⟧ on the keypad
    what's the door code again?⏎10:42⏎⟦8812⟧
    bike lock combo ⟦12-34-08⟧
    Confirmation number: 4821.993.017⏎PIN code: ⟦5521⟧
    Building entry code ⟦C1942X⟧
    Safe code: ⟦194277⟧
    El código del portal es ⟦4821⟧
    Caja de llaves: ⟦7730⟧
    el pin de la tarjeta es ⟦9021⟧
    Código de recogida ⟦551 204⟧
    Digicode ⟦48A21⟧, 3e étage gauche
    le code de la porte c'est ⟦B7731⟧
    Boîte à clés : code ⟦2204⟧
    Code de retrait : ⟦482913⟧
    Der Türcode ist ⟦4821⟧
    Der Code für den Schlüsselkasten lautet ⟦0815⟧
    Ihre Sendung liegt in der Packstation 142. Abholcode: ⟦7731⟧
    Il codice del cancello è ⟦5590⟧
    Codice di ritiro: ⟦771204⟧
    A senha do portão é ⟦2580⟧
    Código do cofre: ⟦1942⟧
    玄関の暗証番号は⟦4821⟧です
    キーボックスの番号は⟦0427⟧です
    オートロック ⟦#7731⟧
    【菜鸟驿站】您的包裹已到，取件码⟦8-2-3041⟧，请及时领取
    门锁密码⟦482913#⟧
    【丰巢】凭⟦55120988⟧至小区东门柜取件
    공동현관 비밀번호 ⟦#1234*⟧
    도어락 ⟦482913⟧
    Check-in instructions⏎1. Park in space 12⏎2. The lockbox is to the left of the blue door. Set the dials to ⟦3308⟧ and pull down.⏎3. Return the key when you leave
    Hi! You can let yourself in with ⟦204817⟧ then the checkmark
    Dog sitter notes⏎Side gate ⟦1147⟧⏎Alarm ⟦9920⟧ then OFF⏎Vet 555-0142
    Amazon Hub⏎Your package is ready for pickup⏎Scan the barcode or enter this code at the kiosk⏎⟦771 204⟧⏎Pick up by Jan 9
    Give your driver this PIN to start the ride⏎⟦4 4 1 0⟧
    my phone passcode is ⟦080891⟧ if you need it
    Storage unit 214, gate access ⟦*2140917#⟧
    gym locker 27 combination ⟦18 - 32 - 06⟧
    View PIN⏎Your PIN⏎⟦7 7 3 1⟧⏎Hides in 10 seconds
    Para entrar marca ⟦1492⟧ en el teclado de la puerta
    La combinación del candado es ⟦318⟧
    Codes : ⟦27B14⟧ puis ⟦5590A⟧, interphone Martin, 4e étage
    Mondial Relay : colis 48120977 dispo au Locker Carrefour. Code d'ouverture ⟦204 981⟧
    Der Schlüssel liegt im Safe neben der Tür, Zahlenkombination ⟦2741⟧
    per aprire il portone digita ⟦4410⟧ e poi il tasto campanella
    a senha da fechadura eletrônica é ⟦204817#⟧
    宅配ボックス3番に入れました。暗証番号 ⟦0917⟧
    鍵はポストの中です。ダイヤルは⟦4410⟧
    【妈妈驿站】取货码⟦3-1-2077⟧，您的中通快递已到3号楼
    현관 비번은 ⟦7731⟧종이에요
    Your host Marco⏎Hi Sam! The smart lock is programmed with the last four of your number, ⟦4421⟧. It'll work from 3 PM on Friday.
    Entry details⏎Street door: ⟦2468A⟧⏎Flat door: ⟦7719⟧
    buzz 204, code ⟦3391⟧
    Evri: Your parcel is at Tesco Locker. Use PIN ⟦60411877⟧ to open the door by 14/01
    The combo to the shed is ⟦4-1-8-2⟧
    debit pin ⟦7208⟧ credit pin ⟦3316⟧
    Screen Time passcode ⟦1212⟧
    Ring the bell or use ⟦5541*⟧ on the gate
    Your voicemail PIN has been reset to ⟦804417⟧.
    key is in the lock box on the railing, ⟦0619⟧
    Las llaves están en la caja junto a la puerta, el código es ⟦2019⟧
    Tu paquete te espera en el Citypaq. Ábrelo con el código ⟦K4M2P7⟧
    Le portail s'ouvre avec le ⟦1789⟧
    Code PIN ⟦1234⟧ Code PUK ⟦60411877⟧
    Fahrradschloss: ⟦7208⟧⏎Keller ⟦3316⟧
    Ihre neue PIN für die girocard lautet⏎⟦5541⟧
    le chiavi sono nella cassetta, combinazione ⟦0619⟧
    Informe o código ⟦4428⟧ ao entregador
    スマートロックの解錠キーは ⟦604118⟧ です
    大门密码是⟦1357⟧，房间密码⟦246810⟧
    무인택배함 12번 비밀번호 ⟦5541⟧
    Cleaner's coming at 10, I gave her the alarm code (⟦6209⟧)
    Your storage unit is B114. Your personal gate code is ⟦114-7302⟧ followed by #
    keysafe no. ⟦5518⟧ by the back door
    ParcelPoint: Item 7302158841 is in compartment 22. To collect, key in ⟦409 771⟧ before Sat.
    Mum's iPad ⟦195807⟧ is the passcode
    Your eSIM is ready⏎PIN1: ⟦4410⟧ PUK1: ⟦73021588⟧
    front door keypad⏎⟦8 8 1 4⟧ then turn the knob
    Hola! El código de la caja de las llaves es el ⟦0730⟧ y el piso es el 3ºB
    Clave del cajero ⟦5518⟧
    En bas c'est le ⟦73B02⟧ pour la porte, puis 2e droite
    Der Code fürs Garagentor ist jetzt ⟦620941⟧
    Il PIN del bancomat è ⟦73021⟧
    Senha do cartão: ⟦4410⟧
    ロッカー番号 12⏎暗証番号 ⟦7302⟧
    【兔喜】请凭 ⟦A-4410⟧ 到南门超市领取包裹
    공동현관 ⟦1204#7302⟧ 누르고 들어와
    Trips⏎Getting inside⏎The keypad is on the right of the red door.⏎Your code is ⟦5083⟧. Press the lock symbol⏎after entering it.⏎Wifi⏎Ask your host
    Neighbour Jo⏎can you feed the cat sat? spare key's in the⏎lockbox by the bins, code's ⟦2748⟧⏎of course x
    Your order #20931150 is waiting in locker Birch at 14 High St. Unlock it with code ⟦317752⟧ by Friday.
    Pool gate combination this summer will be ⟦6195⟧. Please don't give it to non-residents.
    New PIN for card ending 0932: ⟦2748⟧
    Office alarm⏎Arm: ⟦5083⟧ + Away⏎Disarm: ⟦5083⟧ + Off
    Room 412⏎Door PIN ⟦619504⟧⏎Valid 8-10 Jan
    El código de la alarma es ⟦2748⟧, acuérdate de ponerla
    Pour entrer dans l'immeuble : ⟦5083B⟧⏎Ensuite 4e étage, porte de gauche
    Ihr Paket liegt in der Abholstation. Ihr Code zum Öffnen des Fachs: ⟦317 752⟧
    Il codice per la cassetta delle chiavi è ⟦2748⟧
    Seu pedido chegou ao armário 12. Código para retirar: ⟦508316⟧
    お部屋のドアは ⟦5083⟧ を押すと開きます
    您的快递已存入东门智能柜，取件码 ⟦31775204⟧，24小时内免费
    현관 도어락 번호 ⟦274861*⟧ 이에요
    Self check-in⏎Use the code ⟦3381⟧ to open the key safe, which is behind the plant pot. Flat is no. 27.
    Garage keypad is ⟦0926⟧ then ENTER
    InPost⏎Ready to collect⏎Locker LDN0338⏎Collection code⏎⟦472 019⟧⏎Collect by 9 Jan, 18:00
    the code to get into the building is ⟦#1947⟧
    El portón se abre marcando ⟦1947⟧ y almohadilla
    Tu PIN de la SIM es ⟦3381⟧
    Le code de la boîte à clés est le ⟦0926⟧.
    Den Schlüssel findest du in der Box, der Code ist ⟦4720⟧
    Per entrare: codice portone ⟦8305E⟧
    O código do portão é ⟦1947⟧ e o do apartamento é ⟦660381⟧
    エントランスのオートロックは「⟦3381⟧」で開きます
    您的包裹已到菜鸟驿站，请凭⟦12-3-0926⟧取件
    택배함 비번 ⟦8305⟧
    Hi Tom, welcome! The front door code is ⟦2960⟧ and your flat (3B) is ⟦715482⟧. Checkout is at 11.
    Key lockbox: ⟦3864⟧⏎It's on the gas meter
    Your package has been delivered to the mailroom lockers. Access code ⟦905174⟧. Pick up within 3 days.
    PIN reminder⏎The PIN for your debit card is⏎⟦2 9 6 0⟧
    gate's ⟦7154⟧, park anywhere
    Para abrir la puerta de abajo el código es ⟦3864A⟧
    Code de l'alarme ⟦9051⟧, code du garage ⟦2960⟧
    Zugangscode Tiefgarage: ⟦715482⟧
    Il codice della cassaforte è ⟦3864⟧
    O PIN do telemóvel é ⟦9051⟧
    自転車の鍵の番号は⟦2960⟧だよ
    单元门密码 ⟦#7154⟧
    집 비밀번호 ⟦386490*⟧
    Notes for Saturday⏎- back gate padlock ⟦7509⟧⏎- feed fish⏎- bins out
    You're all set! Use ⟦183645⟧ at the main entrance and again at unit 9.
    whats the code for the bike shed⏎⟦6402⟧
    Restroom code ⟦2750*⟧⏎Thank you for your purchase
    ATM pin ⟦9183⟧
    Puerta del garaje: ⟦3645⟧
    Pour récupérer votre colis, composez le ⟦509183⟧ sur l'écran de la consigne
    Senha da portaria ⟦1836⟧
    金庫の暗証番号：⟦450827⟧
    快递柜取件码：⟦5091 8364⟧
    사물함 비밀번호는 ⟦0275⟧
    Use code ⟦4821⟧ to log in to the members' area
    Your two-step verification PIN is ⟦482913⟧
    Hotel Wi-Fi login code: ⟦482913⟧
    Your login code is ⟦4821⟧. You will need it every time you visit.
    Código de verificación ⟦482913⟧. Dáselo al repartidor
    Ihr Einmalcode für das Schließfach: ⟦482913⟧
    您的快递已到，验证码⟦482913⟧
  `);
});
