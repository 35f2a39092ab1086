export const rules = {
  customer_not_found: 'Este cliente não está mais disponível',
  customer_rejected: 'O cadastro deste cliente foi recusado',
  customer_rejected_tax_id_duplicate:
    'O CNPJ ou CPF deste cliente já estava cadastrado',
  customer_blocked: 'Cliente bloqueado',
  price_table_not_allowed: 'Você não pode usar esta tabela de preço',
  price_table_expired: 'Esta tabela de preço está fora da vigência',
  no_usable_price_table:
    'Você não tem tabela de preço vigente. Peça uma ao seu gerente.',
  order_empty: 'Adicione um item para emitir',
  too_many_lines: 'Um pedido comporta até {{maxLineCount}} itens',
  notes_too_long:
    'As observações comportam até {{maxLength, number}} caracteres',
  duplicate_item: '{{itemName}} aparece duas vezes',
  item_not_priced: '{{itemName}} não está nesta tabela de preço',
  quantity_invalid: 'Confira a quantidade de {{itemName}}',
  price_below_minimum: '{{itemName}} não pode sair abaixo de {{minUnitPrice}}',
  discount_above_limit:
    'O desconto em {{itemName}} passa do seu limite de {{maxDiscountPct}}',
  payment_term_required: 'Escolha a condição de pagamento',
  payment_term_not_allowed:
    'Esta condição de pagamento não vale para este cliente',
  total_too_large: 'Um pedido pode somar até {{maxTotal}}',
  below_minimum_order: 'Pedido mínimo {{minOrderTotal}}',
  total_changed: 'O desconto comercial mudou, e o total agora seria {{total}}',
  order_already_submitted:
    'Outra versão deste pedido já foi emitida em outro celular',
  order_already_resent:
    'O pedido recusado que este substitui já foi reenviado de outro celular',
  order_not_editable: 'Este pedido já foi emitido ou descartado',
  erp_rejected: 'O ERP não aceitou',
  invalid_payload: 'Os dados chegaram com erro. Confira e envie de novo.',
  tax_id_invalid: 'O CNPJ ou CPF não é válido',
  tax_id_duplicate: 'Este CNPJ ou CPF já pertence a {{customerName}}',
  customer_changed_in_erp:
    'O cliente foi alterado no ERP antes de sua alteração chegar',
};
