export const errors = {
  unknown: 'Algo deu errado. Tente de novo.',
  network_error: 'Não foi possível falar com o servidor. Confira sua conexão.',
  unexpected_response:
    'O servidor não respondeu como esperado. Se este Wi-Fi pede login, entre nele primeiro.',
  storage_error:
    'Este celular não conseguiu ler ou salvar os dados. Libere espaço e tente de novo.',
  invalid_credentials: 'E-mail ou senha incorretos.',
  rate_limited: 'Muitas tentativas. Aguarde alguns minutos e tente de novo.',
  account_removed: 'Esta conta foi removida. Fale com seu gerente.',
  session_expired: 'Sua sessão expirou. Entre de novo.',
  forbidden: 'Sua conta não tem permissão para isso.',
  not_found: 'Isto não está mais disponível.',
  invalid_request:
    'O servidor não aceitou os dados. Confira o que você digitou.',
  payload_too_large: 'Isto é grande demais para enviar.',
  quantity: {
    invalid: 'Use números, como 12 ou 1,5',
    ambiguous: 'Escreva 1500 ou 1,5',
    too_many_decimals: 'Até 3 casas decimais',
    too_large: 'Até {{max, number}}',
  },
};
