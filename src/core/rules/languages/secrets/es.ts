import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password:
      'contraseña, clave de acceso, clave de red, clave de seguridad, clave secreta, clave personal, clave provisional, nueva clave, la contra de, la contra del, la contra es',
    maybePassword: 'clave, contra',
    oneTimeCode:
      'código de verificación, código de validación, código de autenticación, código de un solo uso, clave de un solo uso, contraseña de un solo uso, código de inicio de sesión, código sms, clave sms, clave dinámica, clave de verificación, clave de validación',
    maybeOneTimeCode:
      'código de seguridad, código de confirmación, código temporal, clave temporal, clave de confirmación',
    pin: 'código pin, nip, número secreto, código secreto, código de acceso, código de entrada, código de apertura, código de desbloqueo, código de recogida, código de retiro, código de entrega, código de activación, clave de firma, caja de llaves, cajetín, candado, se abre con',
    code: 'código, códigos, clave, combinación',
    cardNumber: 'tarjeta, número de tarjeta, número de la tarjeta',
    cardCheck: 'código de seguridad, de atrás, del reverso',
    giftCard: 'tarjeta regalo, tarjeta de regalo, cheque regalo, código de canje, canjea, canjear',
    recoveryCode:
      'código de recuperación, códigos de recuperación, código de respaldo, códigos de respaldo, códigos de seguridad, códigos de reserva, códigos de emergencia, códigos de verificación alternativos, clave de recuperación, estos códigos, cada código, pierdes el acceso, pierdes tu teléfono',
    seedPhrase:
      'frase semilla, semilla, frase de recuperación, frase secreta, palabras de recuperación, estas palabras, 12 palabras, 24 palabras',
    key: 'clave api, clave de api, clave secreta, clave privada, clave de configuración, clave de producto, clave de licencia, token de acceso, esta clave, manualmente, no puedes escanear',
    maybeKey: 'clave, llave, secreto',
    authenticator:
      'autenticador, dos pasos, dos factores, aplicación de autenticación, app de autenticación',
    enter:
      'usa, use, introduce, introduzca, ingresa, ingrese, marca, teclea, escribe, dígitos, pon, digita, utiliza, utilice, teclee, escriba, marque, pulsa, marcando, tecleando, introduciendo',
    shortLived: 'minutos, caduca en, vence en, expira en, válido por, válido durante',
    network: 'red, nombre de red',
    account: 'usuario, correo, cuenta',
    lock: 'puerta, portal, portón, verja, reja, garaje, cochera, cerradura, alarma, caja fuerte, taquilla, casillero, edificio, portero, llaves, trastero, urbanización, cajero, teclado, buzón, ábrelo, para abrir, cancela, candado, patio',
    lasting: 'paquete, recoger, recógelo, recogida, retirar, repartidor, conductor, estancia, días',
    signIn:
      'verificar, verifica, verificación, iniciar sesión, inicio de sesión, confirmar, autorizar, validar, firmar, acceder, ingresar, identidad, completar, activar, un solo uso, no fuiste tú, no has sido tú, restablecer, confirma, registro, crear tu cuenta, no has solicitado, no solicitaste, entrar en tu cuenta',
    secrecy:
      'no lo compartas, no la compartas, no compartas, no lo comparta, no la comparta, no comparta, nunca compartas, con nadie, a nadie, nunca te pediremos, no lo des, no se lo des, nunca facilites, no facilites, lugar seguro, no la facilite, no lo facilite, no la reveles, no lo reveles',
    wallet: 'billetera, cartera, monedero',
    otherTopic:
      'promocional, promoción, descuento, cupón, oferta, referido, reserva, vuelo, localizador, factura, embarque, envío gratis, seguimiento',
    otherCode:
      'invitación, amigo, pedido, rastreo, producto, artículo, barras, cliente, referencia, país, curso, asignatura, autorización, área',
    otherValue:
      'habitación, piso, teléfono, llama al, llame al, saldo, importe, nombre, dirección, versión, tarjeta de fidelidad, tarjeta sanitaria, taquilla, casillero, edificio, expediente, socio, folio',
    lastDigits: 'terminada en, terminado en, acabada en, acabado en, termina en',
    wordList: 'lista, ingredientes, vocabulario',
    unrelated:
      'palabra clave, palabras clave, gestor de contraseñas, clave de sol, clave de elector, clave de rastreo, clave interbancaria, olvidado tu contraseña, olvidaste tu contraseña, olvidó su contraseña, contraseña incorrecta',
  },
  is: 'es, era, será, sigue siendo',
  adverbs: 'ahora, el, la, siempre',
  leads: 'a, por, como, prueba, usa, introduce, ingresa, pon, marca',
  your: 'tu, su, mi',
  asks: 'cuál, pásame, me pasas, dime',
  notValues:
    'incorrecta, correcta, errónea, inválida, válida, débil, fuerte, segura, insegura, corta, larga, obligatoria, obligatorio, necesaria, opcional, fácil, difícil, misma, diferente, distinta, nueva, actual, anterior, personal, importante, temporal, muy, demasiado, debe, mínimo, máximo, cambiar, restablecer, recuperar, confirmar, repetir, recordar, recordarme, mostrar, ocultar, entrar, gracias, *ada, *ado, *ida, *ido, *mente',
  afterValue:
    'y, pero, todo, toda, con, sin, en minúsculas, en mayúsculas, por si, creo, jaja, vale',
  units: 'caracteres, dígitos, segundos, minutos, horas, días, puntos, veces',
  prose: 'que, los, las, con, para, por, una, del, tus, sus, estas, palabras',
};
