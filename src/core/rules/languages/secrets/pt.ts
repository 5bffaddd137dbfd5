import type { SecretWords } from './types';

export const secrets: SecretWords = {
  cues: {
    password: 'senha, palavra-passe, chave de rede, chave de segurança',
    maybePassword: 'chave',
    oneTimeCode:
      'código de verificação, código de validação, código de autenticação, código de uso único, senha de uso único, código de login, token de segurança',
    maybeOneTimeCode: 'código de segurança, código de confirmação, código temporário',
    pin: 'código de acesso, código de abertura, código de desbloqueio, código de retirada, código de levantamento, código de coleta, código de ativação, caixa de chaves, cadeado, fechadura, abre com',
    code: 'código, combinação, segredo, token',
    cardNumber: 'cartão, número do cartão',
    cardCheck: 'código de segurança, cód. segurança, no verso',
    giftCard: 'cartão presente, vale presente, cartão oferta, código de resgate, resgate, resgatar',
    recoveryCode:
      'código de recuperação, códigos de recuperação, código de backup, códigos de backup, códigos alternativos, códigos de segurança, chave de recuperação, estes códigos, esses códigos',
    seedPhrase:
      'frase de recuperação, frase semente, estas palavras, essas palavras, 12 palavras, 24 palavras',
    key: 'chave api, chave de api, chave da api, chave secreta, chave privada, chave de configuração, chave do produto, chave de licença, token de acesso, esta chave',
    maybeKey: 'chave, segredo',
    authenticator: 'dois fatores, duas etapas, aplicativo de autenticação',
    enter: 'use, digite, digita, insira, informe, introduza, digitar, utilize, tecle, digitando',
    shortLived: 'expira em',
    queue: 'guichê, balcão, atendimento, aguarde, fila, painel',
    network: 'rede, nome da rede, roteador',
    account: 'usuário, utilizador, conta',
    lock: 'porta, portão, portaria, garagem, alarme, cofre, armário, cacifo, prédio, interfone, condomínio',
    lasting: 'encomenda, retirada, levantar, entregador, motorista, estadia, dias',
    signIn:
      'verificação, entrar na sua conta, acessar, aceder, iniciar sessão, autenticação, identidade, ativar, concluir, uso único, não foi você, redefinir, confirme, verifique, cadastro, não solicitou',
    secrecy:
      'não compartilhe, não o compartilhe, nunca compartilhe, não partilhe, não informe, com ninguém, a ninguém, para ninguém, nunca passe, não passe, nunca informe, outra pessoa, nunca pedimos, local seguro',
    wallet: 'carteira',
    otherTopic: 'cupom, cupão, desconto, promoção, indicação, erro, voo, nota fiscal, frete grátis',
    otherCode: 'convite, rastreio, rastreamento, produto, boleto, pix, do banco, autorização',
    otherValue:
      'quarto, apto, andar, telefone, ligue, valor, endereço, cep, cpf, cnpj, protocolo, agência, guichê, armário, prédio, bloco',
    lastDigits: 'final, com final, terminado em',
    wordList: 'compras, vocabulário',
    unrelated:
      'esqueci minha senha, esqueci a senha, esqueceu a senha, senha de atendimento, chave pix, chave de acesso, palavra-chave, senha incorreta',
  },
  is: 'é, eh, continua',
  adverbs: 'o, a, agora, sendo',
  leads: 'para, pra, tenta, digite, digita, informe, insira',
  your: 'seu, sua, teu, tua, meu, minha',
  asks: 'qual, me passa, manda',
  notValues:
    'incorreta, correta, fraca, curta, longa, obrigatória, mesma, nova, atual, antiga, pessoal, muito, alterar, trocar, redefinir, lembrar, esqueci, esqueceu, expirou, obrigado',
  afterValue: 'mas, tudo, com, sem, minúsculo, acho, tá, viu, kkk',
  units: 'pontos, vezes',
  prose: 'com, uma, não, sua, seu, dos, você, palavras',
};
