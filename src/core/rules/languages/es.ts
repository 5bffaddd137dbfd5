import { secrets } from './secrets/es';
import type { Vocabulary } from './types';

export const es: Vocabulary = {
  common:
    'el, la, los, las, de, del, y, en, que, un, una, es, por, para, con, no, se, su, tu, tus, al, lo, a, más, mi, mis, está, este, esta, hay, muy, pero, como, sin, ya, te, hola, gracias, buscar, ajustes, añadir, nuevo, nueva, todos, ver, inicio, fecha, hora, día, días, ahora, cuenta, nombre, hasta, desde, guardar, configuración, teléfono',
  dates: {
    months:
      'enero, ene|febrero, feb|marzo, mar|abril, abr|mayo, may|junio, jun|julio, jul|agosto, ago|septiembre, setiembre, sept, sep|octubre, oct|noviembre, nov|diciembre, dic',
    weekdays:
      'lunes, lun|martes, mar|miércoles, mié|jueves, jue|viernes, vie|sábado, sáb|domingo, dom',
    spelledDays:
      'primero, uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|once|doce|trece|catorce|quince|dieciséis|diecisiete|dieciocho|diecinueve|veinte|veintiuno|veintidós|veintitrés|veinticuatro|veinticinco|veintiséis|veintisiete|veintiocho|veintinueve|treinta|treinta y uno',
    relativeDays: 'anteayer|ayer|hoy, esta noche|mañana|pasado mañana',
    notDays:
      'la mañana, esta mañana, cada mañana, una mañana, media mañana, del mañana, de mañana, esa mañana',
    coming: 'próximo, este, que viene, hasta el, llega el, nos vemos el',
    nextWeek: 'la próxima semana el',
    leads: 'el, del, al, día, fecha, hasta, desde, vence',
    at: 'a las, a la, desde las, sobre las, de',
    counters:
      'versión, página, pág, paso, pregunta, episodio, capítulo, nivel, nota, puntuación, talla, caducidad',
  },
  money: {
    names: {
      $: 'dólar, dólares',
      peso: 'pesos',
      MXN: 'pesos mexicanos',
      GBP: 'libras esterlinas',
      JPY: 'yenes',
      CNY: 'yuanes',
      PEN: 'soles',
    },
    scales: { 3: 'mil', 6: 'millón, millones', 9: 'mil millones' },
    grandTotal:
      'total a pagar, importe total, total pagado, total del pedido, monto total, total factura',
    total: 'total, importe, monto, a pagar, pagado, has pagado, pagaste',
    notTotal:
      'subtotal, base imponible, total iva, sin iva, total descuento, cambio, efectivo, entregado',
  },
  labels: {
    order: 'pedido, orden, reserva, localizador',
    number: 'número, núm, nº, n.º, n°, nro, es',
    phone:
      'teléfono, tfno, tlf, telf, móvil, celular, cel, llama, llamar, llámame, llámanos, llame, contacto, mi número',
    otherNumber:
      'cuenta, tarjeta, seguimiento, factura, referencia, código, dni, nif, cif, rfc, serie, operación, póliza, socio, envío, folio',
  },
  secrets,
  streets: {
    beforeName:
      'calle, c/, c., avenida, avda, av, paseo, plaza, pza, carrera, carretera, camino, ronda, travesía, glorieta, gran vía, rambla, carrer, passeig, calzada, bulevar, pasaje',
  },
  buttons:
    'atrás, volver, cancelar, listo, aceptar, cerrar, siguiente, omitir, editar, guardar, compartir, buscar, menú, más, inicio, ajustes, continuar, eliminar, abrir, añadir, enviar, responder, seguir, iniciar sesión, ver todo, añadir a la cesta, añadir al carrito, comprar ahora',
  categories: {
    receipt: {
      sure: 'recibo, factura, comprobante, justificante, ticket de compra, importe total, pago realizado, pago recibido, pago completado, pago confirmado, pago exitoso, has pagado, pagaste, has enviado, transferencia realizada, gracias por su compra, gracias por tu compra, base imponible',
      hints:
        'pago, pagado, importe, monto, iva, propina, efectivo, cambio, tarjeta, transferencia, cargo, cobro, comisión, bizum, concepto, gasto, gastos, saldo, reembolso, operación',
    },
    travel: {
      sure: 'vuelo, vuelos, embarque, aerolínea, equipaje, itinerario, hostal, alojamiento, billete de tren, billete de autobús, boleto de autobús, ida y vuelta, alquiler de coche, tu viaje, tu estancia, renfe, abono transporte, estación de tren',
      hints:
        'tren, trenes, autobús, autobuses, bus, metro, ferri, andén, vía, estación, parada, paradas, línea, líneas, aeropuerto, terminal, puerta, salida, salidas, llegada, llegadas, asiento, plaza, coche, pasajero, pasajeros, noches, huéspedes, habitación, reserva, viaje, trayecto, billete, boleto, destino, origen, ida, ave, ruta, estaciones, transbordo, tranvía, cercanías',
    },
    shopping: {
      sure: 'carrito, cesta, comprar ahora, comprar ya, envío gratis, envío gratuito, agotado, tu pedido, su pedido, tu paquete, en reparto, número de seguimiento, entrega estimada, lista de deseos, lista de la compra, lista de compras, tramitar pedido',
      hints:
        'pedido, pedidos, envío, enviado, entrega, entregado, paquete, talla, color, cantidad, opiniones, valoraciones, vendedor, oferta, rebajas, descuento, cupón, precio, producto, productos, tienda, comprar, devolución, disponible',
    },
    link: {
      sure: 'copiar enlace, enlace copiado, abrir enlace',
      hints: 'enlace, web, artículo, mira, lee, visita',
    },
    work: {
      sure: 'reunión, reuniones, excepción, incidencia, fecha límite, orden del día, videollamada de equipo',
      hints:
        'tarea, tareas, proyecto, equipo, cliente, informe, presentación, prioridad, asignado, asignada, pendiente, pendientes, plazo, oficina, entrevista, revisión, revisar, servidor, fallo, trabajo, presupuesto, contrato',
    },
  },
  query: {
    categories: {
      receipt: 'recibos, recibo, facturas',
      travel: 'viajes, viaje, vuelos',
      shopping: 'compras, pedidos',
      work: 'trabajo',
      link: 'enlaces, enlace',
    },
    periods: {
      today: 'hoy',
      yesterday: 'ayer',
      thisWeek: 'esta semana',
      lastWeek: 'semana pasada',
      thisMonth: 'este mes',
      lastMonth: 'mes pasado, último mes',
      thisYear: 'este año',
      lastYear: 'año pasado',
    },
    over: 'más de, mayor de, mayores de, por encima de, superior a',
    under: 'menos de, menor de, menores de, por debajo de, hasta',
    reminder: 'con recordatorio, recordatorios',
    fillers: 'de, del, en, el, la, mis',
  },
};
