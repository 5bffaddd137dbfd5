import { secrets } from './secrets/pt';
import type { Vocabulary } from './types';

export const pt: Vocabulary = {
  common:
    'o, os, a, as, de, do, da, dos, das, e, em, no, na, nos, um, uma, que, para, por, com, não, se, seu, sua, você, meu, minha, ao, mais, foi, está, são, tem, pelo, pela, ou, eu, já, olá, oi, obrigado, obrigada, pesquisar, configurações, adicionar, novo, nova, todos, ver, início, data, hora, dia, dias, agora, conta, nome, até, salvar, telefone, valor',
  dates: {
    months:
      'janeiro, jan|fevereiro, fev|março, mar|abril, abr|maio, mai|junho, jun|julho, jul|agosto, ago|setembro, set|outubro, out|novembro, nov|dezembro, dez',
    weekdays:
      'segunda-feira, segunda, seg|terça-feira, terça, ter|quarta-feira, quarta, qua|quinta-feira, quinta, qui|sexta-feira, sexta, sex|sábado, sáb|domingo, dom',
    spelledDays:
      'primeiro|dois|três|quatro|cinco|seis|sete|oito|nove|dez|onze|doze|treze|catorze, quatorze|quinze|dezesseis|dezessete|dezoito|dezenove|vinte|vinte e um|vinte e dois|vinte e três|vinte e quatro|vinte e cinco|vinte e seis|vinte e sete|vinte e oito|vinte e nove|trinta|trinta e um',
    relativeDays: 'anteontem|ontem|hoje, hoje à noite|amanhã|depois de amanhã',
    notDays: 'do amanhã',
    coming: 'próximo, próxima, neste, nesta, que vem, até, chega',
    nextWeek: 'semana que vem na',
    leads: 'em, dia, até, desde, data, vencimento, vence',
    at: 'às, a partir das, das, pelas',
    counters:
      'versão, página, passo, etapa, pergunta, episódio, capítulo, nível, nota, tamanho, parcela, validade',
  },
  money: {
    names: { BRL: 'reais', JPY: 'ienes' },
    scales: { 3: 'mil', 6: 'milhão, milhões', 9: 'bilhão, bilhões' },
    grandTotal:
      'total a pagar, valor total, valor pago, total pago, total do pedido, valor a pagar',
    total: 'total, valor, pago, você pagou',
    notTotal: 'subtotal, troco, dinheiro, desconto, tributos',
  },
  labels: {
    order: 'pedido, encomenda, reserva, localizador',
    number: 'número, nº, n.º, é',
    phone:
      'telefone, fone, telemóvel, celular, ligue, ligar, liga, contato, contacto, zap, meu número',
    otherNumber:
      'conta, cartão, rastreio, rastreamento, fatura, referência, código, cpf, cnpj, cep, rg, agência, protocolo, boleto, autenticação',
  },
  secrets,
  streets: {
    beforeName:
      'rua, r., avenida, av, praça, travessa, alameda, estrada, rodovia, largo, calçada, beco',
  },
  buttons:
    'voltar, cancelar, concluído, fechar, próximo, avançar, pular, editar, salvar, compartilhar, partilhar, pesquisar, mais, início, configurações, continuar, excluir, abrir, adicionar, enviar, responder, seguir, entrar, ver tudo, adicionar ao carrinho, comprar agora',
  categories: {
    receipt: {
      sure: 'recibo, fatura, comprovante, comprovativo, nota fiscal, cupom fiscal, valor pago, pagamento realizado, pagamento efetuado, pagamento aprovado, pagamento confirmado, pagamento recebido, você pagou, você enviou, pix enviado, pix recebido, transferência realizada',
      hints:
        'pagamento, pago, valor, pix, boleto, gorjeta, dinheiro, troco, cartão, débito, crédito, transferência, taxa, cobrança, vencimento, despesa, despesas, saldo, reembolso, cnpj',
    },
    travel: {
      sure: 'voo, voos, embarque, pousada, hospedagem, companhia aérea, bagagem, passagem aérea, passagem de ônibus, bilhete de comboio, ida e volta, aluguel de carro, sua viagem, sua estadia, rodoviária, bilhete único',
      hints:
        'trem, comboio, ônibus, autocarro, metrô, plataforma, estação, parada, paragem, linha, aeroporto, portão, partida, saída, chegada, assento, poltrona, carruagem, passageiro, noites, diárias, hóspedes, quarto, reserva, viagem, passagem, bilhete, destino, origem, conexão, paradas, estações, baldeação, metro',
    },
    shopping: {
      sure: 'carrinho, sacola, comprar agora, em estoque, esgotado, frete grátis, portes grátis, seu pedido, sua encomenda, seu pacote, saiu para entrega, código de rastreio, previsão de entrega, lista de desejos, sem juros',
      hints:
        'pedido, encomenda, frete, enviado, entrega, entregue, pacote, tamanho, cor, quantidade, avaliações, vendedor, oferta, promoção, desconto, cupom, preço, produto, produtos, loja, comprar, devolução',
    },
    link: {
      sure: 'copiar link, link copiado, abrir link',
      hints: 'site, artigo, olha, veja, leia, acesse',
    },
    work: {
      sure: 'reunião, reuniões, erro, erros, exceção, prazo final, videoconferência',
      hints:
        'tarefa, tarefas, projeto, equipe, equipa, cliente, relatório, apresentação, prioridade, atribuído, a fazer, em andamento, prazo, escritório, entrevista, pauta, chamado, servidor, falha, trabalho, orçamento, contrato',
    },
  },
  query: {
    categories: {
      receipt: 'recibos, recibo, comprovantes, faturas',
      travel: 'viagens, viagem, voos',
      shopping: 'compras, pedidos',
      work: 'trabalho',
      link: 'links, link',
    },
    periods: {
      today: 'hoje',
      yesterday: 'ontem',
      thisWeek: 'esta semana, desta semana, nesta semana',
      lastWeek: 'semana passada',
      thisMonth: 'este mês, deste mês, neste mês',
      lastMonth: 'mês passado, último mês',
      thisYear: 'este ano, deste ano, neste ano',
      lastYear: 'ano passado',
    },
    over: 'mais de, acima de, superior a, pelo menos',
    under: 'menos de, abaixo de, inferior a, até',
    reminder: 'com lembrete, lembretes',
    fillers: 'de, do, da, em, no, na, meus, minhas',
  },
};
