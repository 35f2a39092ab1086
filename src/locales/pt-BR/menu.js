export const menu = {
  admin: 'Administração',
  teamSales: 'Vendas da equipe',
  sellers: 'Vendedores',
  branding: 'Identidade visual',
  erpConnection: 'Conexão com o ERP',
  erpSynced: 'Importado {{time}}',
  erpNeverSynced: 'Sem importação',
  thisPhone: 'Este celular',
  settings: 'Configurações',
  support: 'Suporte',
};
