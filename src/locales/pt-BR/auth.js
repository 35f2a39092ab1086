export const auth = {
  signIn: {
    title: 'Boas-vindas ao Mascate',
    subtitle: 'Seu catálogo, clientes e pedidos, com ou sem sinal.',
    email: 'E-mail',
    emailPlaceholder: 'voce@empresa.com.br',
    email_required: 'Informe seu e-mail.',
    email_invalid: 'Informe um e-mail válido, como voce@empresa.com.br.',
    password: 'Senha',
    passwordPlaceholder: 'Sua senha',
    password_required: 'Informe sua senha.',
    forgotPassword: 'Esqueceu a senha?',
    action: 'Entrar',
    invitation: 'Tenho um convite',
    offline:
      'Para entrar é preciso ter internet. Depois, você trabalha sem conexão.',
  },
  expired: {
    title: 'Entre de novo',
    message:
      'Sua sessão expirou. Seus pedidos e clientes continuam neste celular e sincronizam assim que você entrar.',
  },
  firstSync: {
    title: 'Preparando {{companyName}}',
    message: 'Depois disto, tudo funciona sem conexão.',
    failedTitle: 'A sincronização parou',
    offline: 'A primeira sincronização precisa de internet.',
    resumeHint: 'O que já foi baixado fica salvo.',
  },
  removed: {
    title: 'Seu acesso foi removido',
    message:
      'Você não faz mais parte da equipe {{companyName}}. Os dados da empresa serão apagados deste celular.',
    pendingWarning_one:
      '{{count}} envio pendente será perdido. Anote para passar ao seu gerente.',
    pendingWarning_other:
      '{{count}} envios pendentes serão perdidos. Anote para passar ao seu gerente.',
    action: 'Apagar e sair',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Você vai precisar de conexão para entrar de novo.',
    pendingWarning_one:
      'Ainda há {{count}} envio pendente. Ele fica neste celular e só será concluído quando você entrar aqui de novo.',
    pendingWarning_other:
      'Ainda há {{count}} envios pendentes. Eles ficam neste celular e só serão concluídos quando você entrar aqui de novo.',
    action: 'Sair',
  },
  linkNeedsSignOut: 'Saia da conta e abra o link de novo.',
};
