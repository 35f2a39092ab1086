export const rules = {
  customer_not_found: 'This customer is no longer available',
  customer_rejected: 'This customer’s registration was rejected',
  customer_rejected_tax_id_duplicate:
    'This customer’s tax ID was already registered',
  customer_blocked: 'Customer blocked',
  price_table_not_allowed: 'You cannot use this price table',
  price_table_expired: 'This price table is not valid today',
  no_usable_price_table:
    'You have no valid price table. Ask your manager for one.',
  order_empty: 'Add an item to submit',
  too_many_lines: 'An order holds up to {{maxLineCount}} items',
  notes_too_long: 'Notes hold up to {{maxLength, number}} characters',
  duplicate_item: '{{itemName}} appears twice',
  item_not_priced: '{{itemName}} is not in this price table',
  quantity_invalid: 'Check the quantity of {{itemName}}',
  price_below_minimum: '{{itemName}} cannot sell below {{minUnitPrice}}',
  discount_above_limit:
    'The discount on {{itemName}} is above your {{maxDiscountPct}} limit',
  payment_term_required: 'Choose a payment term',
  payment_term_not_allowed:
    'This payment term is not allowed for this customer',
  total_too_large: 'An order can total up to {{maxTotal}}',
  below_minimum_order: 'Minimum order {{minOrderTotal}}',
  total_changed:
    'The policy discount changed, so the total would now be {{total}}',
  order_already_submitted:
    'Another version of this order was already submitted from another phone',
  order_already_resent:
    'The rejected order that this one replaces was already resent from another phone',
  order_not_editable: 'This order was already submitted or discarded',
  erp_rejected: 'The ERP did not accept it',
  invalid_payload:
    'The data arrived with an error. Check it and send it again.',
  tax_id_invalid: 'The tax ID is not valid',
  tax_id_duplicate: 'This tax ID already belongs to {{customerName}}',
  customer_changed_in_erp:
    'The customer was changed in the ERP in the meantime',
};
