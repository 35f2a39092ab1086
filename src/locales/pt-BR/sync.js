export const sync = {
  title: 'Sincronização',
  lastSync: 'Última sincronização: {{day}}, {{time}}',
  waitingTitle: 'Aguardando envio',
  nothingWaiting:
    'Nada aguardando envio. O Mascate sincroniza sozinho sempre que há conexão.',
  status: {
    syncing: 'Sincronizando',
    pending_one: '{{count}} envio pendente',
    pending_other: '{{count}} envios pendentes',
    offline: 'Sem conexão',
    failed: 'Falhou',
    upToDate: 'Em dia',
  },
  progress: {
    label: 'Progresso da sincronização',
    starting: 'Conectando',
    item: 'Catálogo',
    stock: 'Estoque',
    price: 'Preços',
    priceTable: 'Tabelas de preço',
    paymentTerm: 'Condições de pagamento',
    policy: 'Políticas comerciais',
    customer: 'Clientes',
    openAccount: 'Títulos em aberto',
    order: 'Pedidos',
    mirrorEmail: 'E-mails',
  },
  uploadKind: {
    order: 'Pedido',
    customer: 'Cliente',
    mirrorEmail: 'E-mail',
    deletedDraft: 'Rascunho descartado',
  },
  uploadState: {
    waiting: 'Será enviado na próxima sincronização.',
    waitingForConnection: 'Será enviado ao reconectar.',
    waitingForDependency: 'Aguarda um envio anterior desta lista.',
    retrying: 'Próxima tentativa: {{time}}.',
    exhausted:
      'As tentativas automáticas acabaram. Toque em Sincronizar agora.',
  },
  errors: {
    network_error: 'Não foi possível falar com o servidor.',
    unexpected_response: 'O servidor não respondeu como esperado.',
  },
};
