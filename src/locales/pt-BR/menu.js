export const menu = {
  admin: 'Administração',
  teamSales: 'Vendas da equipe',
  sellers: 'Vendedores',
  branding: 'Identidade visual',
  erpConnection: 'Conexão com o ERP',
  erpSynced: 'Lido {{time}}',
  erpNeverSynced: 'Ainda não lido',
  thisPhone: 'Este celular',
  settings: 'Configurações',
  support: 'Suporte',
};
