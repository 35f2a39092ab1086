export const home = {
  greeting: {
    morning: 'Bom dia, {{firstName}}',
    afternoon: 'Boa tarde, {{firstName}}',
    evening: 'Boa noite, {{firstName}}',
  },
  syncBadge: {
    syncing: 'Sincronizando',
    pending_one: '{{count}} pendente · {{time}}',
    pending_other: '{{count}} pendentes · {{time}}',
    offline: 'Sem sinal · {{time}}',
    failed: 'Falhou · {{time}}',
    upToDate: 'Em dia · {{time}}',
  },
  todaySales: 'Vendas de hoje',
  averageOrder: 'Ticket médio',
  drafts: 'Rascunhos',
  newOrder: 'Novo pedido',
  lastSevenDays: 'Últimos 7 dias',
  awaitingErp:
    'O catálogo e os clientes chegam com a primeira importação do ERP.',
  attention: {
    title: 'Precisa de atenção',
    orderRejected: 'Pedido recusado',
    customerRejected: 'Cadastro recusado',
    editRejected: 'Alterações não aplicadas',
    uploadsFailed_one: '{{count}} envio falhou',
    uploadsFailed_other: '{{count}} envios falharam',
    uploadsFailedHint: 'Nada foi perdido. Sincronize para tentar de novo.',
  },
  due: {
    title: 'Hora de repor',
    lastOrder_one: 'Último pedido há {{count}} dia',
    lastOrder_other: 'Último pedido há {{count}} dias',
    interval_one: 'Costuma pedir todo dia',
    interval_other: 'Costuma pedir a cada {{count}} dias',
    repeat: 'Repetir',
  },
};
