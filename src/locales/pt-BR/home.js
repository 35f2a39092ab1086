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
    offline: 'Offline · {{time}}',
    failed: 'Falhou · {{time}}',
    upToDate: 'Em dia · {{time}}',
  },
  todaySales: 'Vendas de hoje',
  averageOrder: 'Ticket médio',
  drafts: 'Rascunhos',
  newOrder: 'Novo pedido',
  lastSevenDays: 'Últimos 7 dias',
  attention: {
    title: 'Precisa de atenção',
    orderRejected: 'Pedido recusado',
    customerRejected: 'Cadastro recusado',
    editRejected: 'Alterações não aplicadas',
    uploadsFailed_one: '{{count}} envio não saiu',
    uploadsFailed_other: '{{count}} envios não saíram',
    uploadsFailedHint: 'Nada foi perdido. Sincronize para tentar de novo.',
  },
  due: {
    title: 'Hora de repor',
    interval_one:
      'Último pedido há {{count}} dia, costuma pedir a cada {{usualDays}}',
    interval_other:
      'Último pedido há {{count}} dias, costuma pedir a cada {{usualDays}}',
    repeat: 'Repetir',
  },
};
