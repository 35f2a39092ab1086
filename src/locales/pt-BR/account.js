export const account = {
  email: 'E-mail',
  newPassword: 'Nova senha',
  newPasswordHint: 'No mínimo 8 caracteres.',
  invitation: {
    pasteTitle: 'Entre na sua equipe',
    title: 'Entre na equipe {{companyName}}',
    message: 'Boas-vindas, {{name}}. Crie uma senha para começar.',
    action: 'Entrar na equipe',
  },
  passwordReset: {
    pasteTitle: 'Redefina sua senha',
    title: 'Crie uma nova senha',
    message: 'Os pedidos e clientes salvos neste celular continuam aqui.',
    action: 'Salvar e entrar',
  },
  link: {
    pasteMessage:
      'Abra o e-mail neste celular e toque no botão, ou copie o link e cole aqui.',
    label: 'Link do e-mail',
    paste: 'Colar link',
    continue: 'Continuar',
    notFound: 'Esse não é um link do Mascate. Copie o link inteiro do e-mail.',
    advice: {
      invitation_invalid:
        'Confira se você copiou o link inteiro, do e-mail mais recente.',
      invitation_expired: 'Peça ao seu gerente para enviá-lo de novo.',
      invitation_revoked:
        'Procure um convite mais recente na sua caixa de entrada ou peça outro ao seu gerente.',
      invitation_used: 'Entre com seu e-mail e a senha que você criou.',
      password_reset_invalid:
        'Confira se você copiou o link inteiro, do e-mail mais recente.',
      password_reset_expired: 'O link de redefinição vale por uma hora.',
      password_reset_revoked: 'Sua conta mudou depois que ele foi enviado.',
      password_reset_used: 'Entre com sua nova senha.',
    },
    actions: {
      pasteLink: 'Colar outro link',
      requestLink: 'Receber outro link',
      signIn: 'Ir para a tela de entrada',
    },
  },
  forgotPassword: {
    title: 'Esqueceu a senha?',
    message: 'Digite seu e-mail e enviaremos um link para você criar outra.',
    action: 'Enviar link',
    sentTitle: 'Confira seu e-mail',
    sentMessage:
      'Se {{email}} tiver uma conta, o link está a caminho. Ele vale por uma hora.',
    haveLink: 'Já tenho o link',
    notReceived: 'Enviar outro link',
  },
  changePassword: {
    title: 'Alterar senha',
    message:
      'Sua sessão continua aberta aqui. Outros celulares vão pedir a nova senha.',
    currentPassword: 'Senha atual',
    action: 'Salvar senha',
    done: 'Senha alterada',
  },
  settings: {
    company: 'Empresa',
    priceTables: 'Tabelas de preço',
    noPriceTables: 'Nenhuma ainda',
    maxDiscount: 'Desconto máximo',
    language: 'Idioma',
    languages: {automatic: 'Automático', en: 'English', 'pt-BR': 'Português'},
    data: 'Dados neste celular',
    lastSync: 'Última sincronização: {{time}}',
    version: 'Mascate {{version}}',
  },
  clearCache: {
    action: 'Limpar cache',
    hint: 'Baixa o catálogo e as fotos de novo',
    title: 'Limpar o cache?',
    message:
      'O catálogo, os preços e as fotos serão baixados de novo. Seus rascunhos e envios pendentes são mantidos.',
    confirm: 'Limpar',
    offline: 'É preciso ter conexão para limpar o cache.',
    done: 'Cache limpo',
  },
  support: {
    scope: 'Um só contato para tudo sobre este app ou o ERP.',
    noContactTitle: 'Ainda não há contato de suporte',
    noContactMessage:
      'Peça a quem implantou o Mascate na sua empresa para cadastrar um. Os dados abaixo ajudam no atendimento.',
    greeting:
      'Olá, aqui é {{name}}, da empresa {{companyName}}. Preciso de ajuda com o Mascate.',
    diagnostics: 'Dados para o suporte',
    appVersion: 'Versão do app',
    lastSync: 'Última sincronização',
    lastErpImport: 'Última importação do ERP',
    pendingUploads: 'Envios pendentes',
    never: 'Nunca',
  },
  validation: {
    email_required: 'Informe o e-mail.',
    email_invalid: 'Informe um e-mail válido, como nome@empresa.com.br.',
    name_required: 'Informe o nome.',
    name_too_long: 'Use até 120 caracteres.',
    password_required: 'Informe sua senha atual.',
    password_incorrect: 'Essa não é a sua senha atual.',
    password_too_short: 'Use no mínimo 8 caracteres.',
    password_too_long: 'Use até 128 caracteres.',
    percent_invalid: 'Use números, como 5 ou 7,5.',
    percent_too_many_decimals: 'Use até 2 casas decimais.',
    percent_too_large: 'O máximo é 100%.',
  },
  errors: {
    invitation_invalid: 'Este link de convite não é válido',
    invitation_expired: 'Este convite expirou',
    invitation_revoked: 'Este convite foi cancelado',
    invitation_used: 'Este convite já foi usado',
    password_reset_invalid: 'Este link não é válido',
    password_reset_expired: 'Este link expirou',
    password_reset_revoked: 'Este link não funciona mais',
    password_reset_used: 'Este link já foi usado',
    email_in_use:
      'Este e-mail já tem acesso a outra empresa. Peça ao seu gerente para convidar outro endereço.',
  },
};
